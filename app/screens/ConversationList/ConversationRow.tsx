import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import type {ConversationItem} from '../../domain/list/conversationItem';
import {createPreviewLine} from '../../domain/list/previewLine';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectGeneratingConversationId} from '../../redux/selectors/generationSelectors';
import {pinConversation} from '../../redux/thunks/conversationThunks';
import {triggerHaptic} from '../../redux/thunks/deviceThunks';
import {SPACING} from '../../theme/tokens';
import {RowContent} from './RowContent';
import {SwipeableRow} from './SwipeableRow';
import type {RowAction} from './SwipeActions';

interface Props {
  item: ConversationItem;
  dateText: string;
  isLastSwiped: boolean;
  onSwipeStart: (conversationId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  item,
  dateText,
  isLastSwiped,
  onSwipeStart,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isGenerating = useAppSelector(state => selectGeneratingConversationId(state) === item.id);
  const {id: conversationId, title, modelName, isPinned, hasSentFeedback, previewMessage} = item;
  const previewLine = previewMessage ? createPreviewLine(previewMessage) : t('list.noText');
  const preview = isGenerating ? t('list.writing') : previewLine;
  const details = [dateText, preview, modelName, hasSentFeedback && t('list.sentDescription')];

  const pinAction: RowAction = {
    label: t(isPinned ? 'list.unpin' : 'list.pin'),
    icon: isPinned ? 'pin-off-outline' : 'pin-outline',
    onPress: () => dispatch(pinConversation({conversationId, isPinned: !isPinned})),
  };
  const renameAction: RowAction = {
    label: t('common.rename'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('RenameConversation', {conversationId, title}),
  };
  const deleteAction: RowAction = {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => navigation.navigate('DeleteConversation', {conversationId, title}),
  };

  function openMenu(): void {
    dispatch(triggerHaptic());
    navigation.navigate('ConversationMenu', {conversationId});
  }

  return (
    <SwipeableRow
      label={title}
      description={details.filter(Boolean).join(', ')}
      leadingActions={[pinAction]}
      trailingActions={[renameAction, deleteAction]}
      canStayOpen={isLastSwiped}
      onSwipeStart={() => onSwipeStart(conversationId)}
      onPress={() => navigation.navigate('Chat', {conversationId})}
      onLongPress={openMenu}>
      <RowContent title={title} dateText={dateText}>
        <AppText
          variant="small"
          color={isGenerating ? 'primaryText' : 'secondaryText'}
          numberOfLines={1}>
          {preview}
        </AppText>
        <View style={styles.modelLine}>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            style={styles.modelName}>
            {modelName}
          </AppText>
          {hasSentFeedback && <Badge label={t('list.sent')} tone="success" />}
        </View>
      </RowContent>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  modelLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  modelName: {flexShrink: 1, paddingVertical: SPACING.xs / 2},
});
