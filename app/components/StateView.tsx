import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/colors';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface Props {
  icon: IconName;
  title: string;
  description: string;
  tone?: Tone;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty or error state, centred in the remaining space. */
export function StateView({icon, title, description, tone, children}: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.column}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {description}
        </AppText>
      </View>
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  column: {width: '100%', maxWidth: 320, gap: SPACING.md},
});
