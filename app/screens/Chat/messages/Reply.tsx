import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {MarkdownText} from '../../../components/markdown/MarkdownText';
import {hasText} from '../../../domain/chat/incompleteReply';
import type {Message} from '../../../domain/conversation';
import {useAppSelector} from '../../../redux/hooks';
import {FONTS} from '../../../theme/tokens';
import {RewriteResult} from '../rewrite/RewriteResult';
import {PRESS_DELAY_MS, useBubbleStyles} from './bubbleStyles';
import {ReplyFooter} from './ReplyFooter';
import {SourceList} from './SourceList';
import {useMessageControls} from './useMessageControls';

interface TextProps {
  message: Message;
  /** Set for a rewrite that has a changes view. */
  originalText: string | null;
}

/** The only component of the chat that renders for a token. */
function ReplyText({message, originalText}: TextProps): ReactElement {
  const {t} = useTranslation();
  const isStreaming = message.status === 'streaming';
  const text = useAppSelector(state =>
    isStreaming ? state.generation.replyText : message.content,
  );

  if (!isStreaming && !hasText(message)) {
    return (
      <AppText color="secondaryText" style={styles.emptyText}>
        {t('chat.message.empty')}
      </AppText>
    );
  }
  // The list recycles rows. The keys keep the state of one reply from passing to another.
  return originalText === null ? (
    <MarkdownText key={message.id} text={text} isStreaming={isStreaming} />
  ) : (
    <RewriteResult key={message.id} originalText={originalText} rewrittenText={text} />
  );
}

export const Reply = memo(function Reply({
  message,
  originalText,
  isHighlighted,
}: TextProps & {isHighlighted: boolean}) {
  const {t} = useTranslation();
  const bubbleStyles = useBubbleStyles();
  const {onLongPress, accessibilityProps} = useMessageControls(message, isHighlighted);
  return (
    <>
      <Pressable
        accessible={false}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={() => Keyboard.dismiss()}
        onLongPress={onLongPress}
        style={({pressed}) => [
          bubbleStyles.bubble,
          bubbleStyles.reply,
          isHighlighted && bubbleStyles.highlighted,
          pressed && bubbleStyles.pressed,
        ]}>
        {/* An accessible bubble would hide the buttons inside it, so this view carries the actions. */}
        <View
          accessible
          role="article"
          aria-label={t('chat.message.replyTitle')}
          {...accessibilityProps}
          style={StyleSheet.absoluteFill}
        />
        <ReplyText message={message} originalText={originalText} />
        {message.sources.length > 0 && <SourceList key={message.id} sources={message.sources} />}
      </Pressable>
      <ReplyFooter message={message} />
    </>
  );
});

const styles = StyleSheet.create({emptyText: {fontFamily: FONTS.italic}});
