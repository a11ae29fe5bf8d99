import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MAX_COMPACT_FONT_SCALE, RADII, SPACING} from '../../../theme/tokens';
import {type LoadFailureProps, useLoadFailureContent} from './useLoadFailureContent';

/** Takes at most half of the chat's height, so that the history stays readable. */
export function LoadFailureCard(props: LoadFailureProps): ReactElement {
  const styles = useStyles();
  const {icon, title, description, actions} = useLoadFailureContent(props);
  useAnnouncement(title);
  return (
    <View role="alert" style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <IconTile icon={icon} tone="error" />
          <View style={styles.texts}>
            <AppText maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} variant="label">
              {title}
            </AppText>
            <AppText
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="footnote"
              color="secondaryText">
              {description}
            </AppText>
          </View>
        </View>
        <View style={styles.buttons}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              isCompact
              variant={index === 0 ? 'primary' : 'tinted'}
              style={styles.button}
              {...action}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    maxHeight: '50%',
    marginHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: {gap: SPACING.md, padding: SPACING.md},
  heading: {flexDirection: 'row', gap: SPACING.md},
  texts: {flex: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
}));
