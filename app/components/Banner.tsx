import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {type Tone, TONE_COLORS} from '../theme/colors';
import {useTheme} from '../theme/ThemeContext';
import {MAX_COMPACT_FONT_SCALE, RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {TextButton} from './TextButton';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** Makes the whole banner a button. Excludes action and onDismiss. */
  onPress?: () => void;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
}

export function Banner({
  icon,
  title,
  description,
  tone = 'warning',
  onPress,
  action,
  onDismiss,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  useAnnouncement(title);

  const style = [styles.banner, {backgroundColor: colors[background]}];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <View style={[styles.texts, description === undefined && styles.titleOnly]}>
          <AppText
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            variant="smallStrong"
            color={foreground}>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="small"
              color={foreground}>
              {description}
            </AppText>
          )}
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={foreground} />
          </View>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
      {onDismiss && (
        <IconButton icon="close" iconSize={18} label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="alert" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.field,
  },
  body: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  // A long description takes the whole width, which wraps the action onto its own line.
  texts: {flexGrow: 1, flexShrink: 1, padding: SPACING.sm, paddingRight: 0},
  titleOnly: {flexBasis: 140},
  action: {maxWidth: '100%', marginLeft: 'auto', marginVertical: -SPACING.xs},
});
