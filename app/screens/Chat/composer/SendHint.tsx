import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {MAX_MESSAGE_LENGTH} from '../../../domain/conversation';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useAppSelector} from '../../../redux/hooks';
import {selectIsOtherChatGenerating} from '../../../redux/selectors/chatViewSelectors';
import {MAX_COMPACT_FONT_SCALE, SPACING} from '../../../theme/tokens';

/** Says why Send is disabled, where that is not evident. */
export function SendHint({textLength}: {textLength: number}): ReactElement | null {
  const {t} = useTranslation();
  const isOtherChatGenerating = useAppSelector(selectIsOtherChatGenerating);
  const excessLength = textLength - MAX_MESSAGE_LENGTH;
  const limitText =
    excessLength > 0 ? t('chat.composer.tooLong', {maxLength: MAX_MESSAGE_LENGTH}) : undefined;
  useAnnouncement(limitText);

  if (limitText !== undefined) {
    return (
      <AppText
        variant="footnote"
        color="error"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.hint}>
        {`${limitText} ${t('chat.composer.removeExcess', {excessLength})}`}
      </AppText>
    );
  }
  return isOtherChatGenerating ? (
    <AppText
      variant="footnote"
      color="primaryText"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.hint}>
      {t('chat.composer.busy')}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({hint: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs}});
