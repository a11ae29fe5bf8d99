import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import type {ChatRow} from '../../../domain/chat/chatRows';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectReplyGeneration} from '../../../redux/selectors/chatViewSelectors';
import {loadChat, loadNewerMessages, loadOlderMessages} from '../../../redux/thunks/chatThunks';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII, SPACING} from '../../../theme/tokens';
import {ChatRowView} from './ChatRowView';
import {EdgeFade} from './EdgeFade';
import {useAutoScroll} from './useAutoScroll';
import {useChatRows} from './useChatRows';

/** Shows the end of what precedes the anchor row. */
const ANCHOR_POSITION = {viewOffset: -160};
/** Exceeds the height of any row. The scroll view clamps it to the end of its content. */
const END_POSITION = {viewOffset: 1_000_000};

interface Props {
  conversationId: string;
  /** The row to mount at, and to highlight if it is a message. Without one, the list mounts at its end. */
  anchorKey: string | undefined;
  onAnchorChange: (anchorKey: string | undefined) => void;
}

export function RowList({conversationId, anchorKey, onAnchorChange}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const rows = useChatRows(conversationId);
  const hasNewerMessages = useAppSelector(state => state.chat.hasNewerMessages);
  const replyRequest = useAppSelector(state => selectReplyGeneration(state)?.request);
  const [requestAtMount] = useState(replyRequest);
  const anchorIndex = rows.findIndex(({key}) => key === anchorKey);
  const hasAnchor = anchorIndex >= 0;
  const {listRef, listProps, isAwayFromEnd, startFollowing, stopFollowing} = useAutoScroll<ChatRow>(
    !hasAnchor,
    !hasNewerMessages,
  );

  const scrollToEnd = useCallback(() => {
    onAnchorChange(undefined);
    startFollowing();
  }, [onAnchorChange, startFollowing]);

  const scrollToRow = useCallback(
    (row: ChatRow) => {
      onAnchorChange(row.key);
      stopFollowing();
      listRef.current?.scrollToItem({item: row, animated: false, ...ANCHOR_POSITION});
    },
    [listRef, onAnchorChange, stopFollowing],
  );

  useEffect(() => {
    if (replyRequest && replyRequest !== requestAtMount) {
      scrollToEnd();
    }
  }, [replyRequest, requestAtMount, scrollToEnd]);

  async function showNewestMessage(): Promise<void> {
    if (hasNewerMessages) {
      await dispatch(loadChat({conversationId}));
    }
    scrollToEnd();
  }

  const renderRow = useCallback(
    ({item}: ListRenderItemInfo<ChatRow>) => (
      <View style={styles.row}>
        <ChatRowView
          row={item}
          isHighlighted={item.key === anchorKey}
          onSummaryToggle={() => scrollToRow(item)}
        />
      </View>
    ),
    [anchorKey, scrollToRow, styles],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        {...listProps}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        initialScrollIndex={hasAnchor ? anchorIndex : rows.length - 1}
        initialScrollIndexParams={hasAnchor ? ANCHOR_POSITION : END_POSITION}
        onStartReached={() => dispatch(loadOlderMessages())}
        onStartReachedThreshold={1}
        onEndReached={() => dispatch(loadNewerMessages())}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      <EdgeFade edge="top" />
      <EdgeFade edge="bottom" />
      {(isAwayFromEnd || hasNewerMessages) && (
        <View style={styles.newestButton}>
          <IconButton icon="arrow-down" label={t('chat.showNewest')} onPress={showNewestMessage} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1},
  row: {paddingHorizontal: SPACING.lg},
  newestButton: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.inactiveTrack,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
