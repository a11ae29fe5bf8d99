import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {Draft, Message} from '../../../domain/conversation';
import {useMessageTextStyle} from '../../../hooks/useMessageTextStyle';
import {FONTS, SPACING} from '../../../theme/tokens';
import {PRESS_DELAY_MS, useBubbleStyles} from './bubbleStyles';
import {type MessageControls, useMessageControls} from './useMessageControls';

interface BubbleProps extends Draft {
  isHighlighted?: boolean;
  /** Absent for a message that is not stored yet. */
  controls?: MessageControls;
}

export function UserBubble({
  text,
  rewriteAction,
  isHighlighted,
  controls,
}: BubbleProps): ReactElement {
  const {t} = useTranslation();
  const bubbleStyles = useBubbleStyles();
  const textStyle = useMessageTextStyle();
  const actionLabel = rewriteAction && t(`chat.rewrite.${rewriteAction}.title`);
  return (
    <Pressable
      role="article"
      aria-label={`${actionLabel ?? t('chat.message.user')}: ${text}`}
      {...controls?.accessibilityProps}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => Keyboard.dismiss()}
      onLongPress={controls?.onLongPress}
      style={({pressed}) => [
        bubbleStyles.bubble,
        bubbleStyles.user,
        isHighlighted && bubbleStyles.highlighted,
        pressed && bubbleStyles.pressed,
      ]}>
      {actionLabel !== null && (
        <View style={styles.action}>
          <Icon name="auto-fix" size={14} color="onPrimary" />
          <AppText variant="caption" color="onPrimary" style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </View>
      )}
      <AppText color="onPrimary" style={textStyle}>
        {text}
      </AppText>
    </Pressable>
  );
}

interface MessageProps {
  message: Message;
  isHighlighted: boolean;
}

export const UserMessage = memo(function UserMessage({message, isHighlighted}: MessageProps) {
  const controls = useMessageControls(message, isHighlighted);
  return (
    <UserBubble
      text={message.content}
      rewriteAction={message.rewriteAction}
      isHighlighted={isHighlighted}
      controls={controls}
    />
  );
});

const styles = StyleSheet.create({
  action: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  actionLabel: {flexShrink: 1, fontFamily: FONTS.semibold},
});
