import {FlashList, type FlashListRef, type ListRenderItemInfo} from '@shopify/flash-list';
import {memo, type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MarkdownText} from '../../components/markdown/MarkdownText';
import type {FeedbackMessage} from '../../domain/feedback';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SPACING, TYPOGRAPHY} from '../../theme/tokens';

const MIN_PREVIEW_HEIGHT = 150;

function PreviewBubble({role, content}: FeedbackMessage): ReactElement {
  const styles = useStyles();
  return role === 'user' ? (
    <View style={[styles.bubble, styles.userBubble]}>
      <AppText variant="small" color="onPrimary">
        {content}
      </AppText>
    </View>
  ) : (
    <View style={[styles.bubble, styles.replyBubble]}>
      <MarkdownText text={content} textSize={TYPOGRAPHY.small.fontSize} />
    </View>
  );
}

function renderMessage({item}: ListRenderItemInfo<FeedbackMessage>): ReactElement {
  return <PreviewBubble {...item} />;
}

/** Lists every message in full, and renders only those near the viewport. */
export const FeedbackPreview = memo(function FeedbackPreview({
  messages,
}: {
  messages: FeedbackMessage[];
}): ReactElement {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<FeedbackMessage>>(null);
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('feedback.preview')} style={styles.frame}>
      <FlashList
        ref={listRef}
        data={messages}
        renderItem={renderMessage}
        getItemType={message => message.role}
        nestedScrollEnabled
        persistentScrollbar
        onLoad={() => listRef.current?.flashScrollIndicators()}
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  frame: {
    // With minHeight, the enclosing ScrollView would give the list the height of all its rows.
    height: MIN_PREVIEW_HEIGHT,
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
  bubble: {
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: RADII.tight,
    backgroundColor: colors.primary,
  },
  replyBubble: {
    paddingVertical: SPACING.md,
    borderBottomLeftRadius: RADII.tight,
    backgroundColor: colors.card,
  },
}));
