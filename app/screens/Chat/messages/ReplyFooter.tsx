import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {Icon, type IconName} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {
  getIncompleteReason,
  hasText,
  type IncompleteReason,
} from '../../../domain/chat/incompleteReply';
import type {Message} from '../../../domain/conversation';
import {useMessageActions} from '../../../hooks/useMessageActions';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectRegenerableReply} from '../../../redux/selectors/chatSelectors';
import type {MessageActionName} from '../../../redux/selectors/chatViewSelectors';
import {continueReply, regenerateReply} from '../../../redux/thunks/replyThunks';
import {SPACING} from '../../../theme/tokens';

const BUTTON_ACTION_NAMES: MessageActionName[] = ['copy', 'regenerate', 'rewrite', 'share'];

const REASON_ICONS: Record<IncompleteReason, IconName> = {
  stopped: 'stop-circle-outline',
  lengthLimit: 'arrow-collapse-right',
  failed: 'alert-circle-outline',
};

function ActionButtons({message}: {message: Message}): ReactElement {
  const {navigate} = useNavigation();
  const actions = useMessageActions(message, navigate);
  return (
    <View style={styles.actions}>
      {actions
        .filter(({name}) => BUTTON_ACTION_NAMES.includes(name))
        .map(({name, icon, label, run}) => (
          <IconButton key={name} icon={icon} iconSize={19} label={label} onPress={run} />
        ))}
    </View>
  );
}

function ResumeButton({message}: {message: Message}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // An empty reply is continued, because there is no text that a failed Regenerate could keep.
  if (!hasText(message)) {
    return <Chip label={t('common.retry')} onPress={() => dispatch(continueReply())} />;
  }
  return message.status === 'error' ? (
    <Chip label={t('common.retry')} onPress={() => dispatch(regenerateReply())} />
  ) : (
    <Chip label={t('chat.message.continue')} onPress={() => dispatch(continueReply())} />
  );
}

/** Says why a reply is incomplete. Only the last reply has buttons. */
export function ReplyFooter({message}: {message: Message}): ReactElement | null {
  const {t} = useTranslation();
  const isLastReply = useAppSelector(state => selectRegenerableReply(state)?.id === message.id);
  const reason = getIncompleteReason(message);
  if (reason === null) {
    return isLastReply ? <ActionButtons message={message} /> : null;
  }
  const color = reason === 'failed' ? 'error' : 'secondaryText';
  return (
    <View style={styles.ending}>
      <View style={styles.reason}>
        <Icon name={REASON_ICONS[reason]} size={15} color={color} />
        <AppText variant="caption" color={color} style={styles.reasonText}>
          {t(`chat.message.${reason}`)}
        </AppText>
      </View>
      {isLastReply && <ResumeButton message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginTop: -SPACING.sm},
  ending: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingLeft: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  reason: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  reasonText: {flexShrink: 1},
});
