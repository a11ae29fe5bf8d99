import {findConversation, updateConversation} from '../../database/conversationRepository';
import {type Conversation, createConversation, createDefaultTitle} from '../../domain/conversation';
import {detectLanguage} from '../../domain/language';
import type {InstalledModel} from '../../domain/model';
import {selectInstalledModel} from '../selectors/modelSelectors';
import {selectInterfaceLanguage} from '../selectors/settingsSelectors';
import {noticeChanged} from '../slices/composerSlice';
import type {AppThunk} from '../types';
import {publishConversation} from './publishConversation';

export function assignModel(
  conversationId: string,
  model: InstalledModel,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    await updateConversation(database, conversationId, {modelId: model.id, modelName: model.name});
    await dispatch(publishConversation(conversationId));
  };
}

/**
 * Reads the conversation, and assigns model with a notice when its own was deleted. For a new chat,
 * resolves to the unsaved conversation that firstMessage would start.
 */
export function resolveConversation(
  conversationId: string,
  model: InstalledModel,
  firstMessage: string,
): AppThunk<Promise<Conversation>> {
  return async (dispatch, getState, {database}) => {
    const modelFields = {modelId: model.id, modelName: model.name};
    const conversation = await findConversation(database, conversationId);
    if (!conversation) {
      return createConversation({
        ...modelFields,
        id: conversationId,
        title: createDefaultTitle(firstMessage),
        language: detectLanguage(firstMessage, selectInterfaceLanguage(getState())),
        createdAt: Date.now(),
      });
    }
    if (selectInstalledModel(getState(), conversation.modelId)) {
      return conversation;
    }
    await dispatch(assignModel(conversationId, model));
    dispatch(
      noticeChanged({
        conversationId,
        notice: {kind: 'modelSubstituted', previousModelName: conversation.modelName},
      }),
    );
    return {...conversation, ...modelFields};
  };
}
