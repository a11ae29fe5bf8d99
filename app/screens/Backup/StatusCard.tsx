import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import type {Tone} from '../../theme/colors';
import {SPACING} from '../../theme/tokens';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  paragraphs: string[];
  children?: ReactNode;
}

export function StatusCard({icon, tone, title, paragraphs, children}: Props): ReactElement {
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size="large" />
        </View>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {children}
        {paragraphs.map(paragraph => (
          <AppText key={paragraph} color="secondaryText" isCentered>
            {paragraph}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // minHeight keeps the buttons below the card in place when the status changes.
  content: {minHeight: 256, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl},
  icon: {alignItems: 'center', marginBottom: SPACING.sm},
});
