import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/colors';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {rowStyles} from './rowStyles';

export interface SettingRowProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** Follows the title, on a new line when both do not fit. */
  badge?: ReactNode;
  /** Ends the row. */
  accessory?: ReactNode;
}

/** The layout of a row in a Card. ActionRow, SwitchRow and SliderRow add behaviour to it. */
export function SettingRow({
  icon,
  title,
  description,
  tone,
  badge,
  accessory,
}: SettingRowProps): ReactElement {
  return (
    <View style={rowStyles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={rowStyles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="label" color={tone === 'error' ? 'error' : 'text'} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        {description !== undefined && (
          <AppText variant="footnote" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm},
  title: {flexShrink: 1, minWidth: 0},
});
