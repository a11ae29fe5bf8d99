import {type ReactElement, useRef} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useAppSelector} from '../../redux/hooks';
import {selectDraft} from '../../redux/selectors/chatSelectors';
import {selectIsChatEmpty} from '../../redux/selectors/chatViewSelectors';
import {selectLoadFailure} from '../../redux/selectors/engineSelectors';
import type {RootState} from '../../redux/types';
import {Composer} from './composer/Composer';
import {MessageList} from './messages/MessageList';
import {LoadFailureCard} from './notices/LoadFailureCard';
import {LoadFailureState} from './notices/LoadFailureState';
import {NoticeBanner} from './notices/NoticeBanner';
import {Starters} from './Starters';

/** A load failure fills an empty chat, unless the user has begun to write. */
function selectHasComposer(state: RootState, conversationId: string): boolean {
  const isWriting = state.chat.isInputFocused || selectDraft(state, conversationId).text !== '';
  return isWriting || !selectIsChatEmpty(state) || selectLoadFailure(state) === null;
}

interface Props {
  conversationId: string;
  messageId: string | undefined;
}

/** Requires that state.chat holds the conversation. */
export function ChatContent({conversationId, messageId}: Props): ReactElement {
  const paddingBottom = useBottomInset();
  const inputRef = useRef<TextInput>(null);
  const isEmpty = useAppSelector(selectIsChatEmpty);
  const failure = useAppSelector(selectLoadFailure);
  const hasComposer = useAppSelector(state => selectHasComposer(state, conversationId));

  return (
    <View style={[styles.container, {paddingBottom}]}>
      <View style={styles.container}>
        {isEmpty && !failure && (
          <Starters conversationId={conversationId} onStart={() => inputRef.current?.focus()} />
        )}
        {isEmpty && failure && (
          <LoadFailureState conversationId={conversationId} failure={failure} />
        )}
        {!isEmpty && <MessageList conversationId={conversationId} messageId={messageId} />}
      </View>
      {!isEmpty && failure && <LoadFailureCard conversationId={conversationId} failure={failure} />}
      {!failure && <NoticeBanner conversationId={conversationId} />}
      {hasComposer && <Composer conversationId={conversationId} inputRef={inputRef} />}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
