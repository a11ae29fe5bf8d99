import {createDatabase, type Database} from '../app/database/database';
import {listMessages} from '../app/database/messageRepository';
import type {SqlDriver} from '../app/database/sqlDriver';
import type {Message, RewriteAction} from '../app/domain/conversation';
import {draftChanged} from '../app/redux/slices/composerSlice';
import type {AppStore} from '../app/redux/store';
import {openChat} from '../app/redux/thunks/chatThunks';
import {sendMessage} from '../app/redux/thunks/replyThunks';
import {stopGeneration} from '../app/redux/thunks/runGeneration';
import {applySummary, generateSummary, loadSummaryPlan} from '../app/redux/thunks/summaryThunks';

/** Operates one chat through the thunks that the Chat screen dispatches. */
export class ChatDriver {
  readonly conversationId: string;
  private readonly store: AppStore;
  private readonly database: Database;

  constructor(store: AppStore, sqlDriver: SqlDriver, conversationId: string) {
    this.store = store;
    this.database = createDatabase(sqlDriver);
    this.conversationId = conversationId;
  }

  open(): Promise<unknown> {
    return this.store.dispatch(openChat({conversationId: this.conversationId}));
  }

  enterText(text: string, rewriteAction: RewriteAction | null = null): void {
    this.store.dispatch(
      draftChanged({conversationId: this.conversationId, draft: {text, rewriteAction}}),
    );
  }

  /** Resolves when the reply has ended. */
  sendText(text: string, rewriteAction: RewriteAction | null = null): Promise<unknown> {
    this.enterText(text, rewriteAction);
    return this.store.dispatch(sendMessage(this.conversationId));
  }

  stopGeneration(): Promise<unknown> {
    return this.store.dispatch(stopGeneration(this.conversationId));
  }

  /** Summarises the default range, when the chat has one. */
  async generateSummary(): Promise<void> {
    const {ranges, defaultIndex} = await this.store
      .dispatch(loadSummaryPlan(this.conversationId))
      .unwrap();
    const range = ranges[defaultIndex];
    if (range) {
      await this.store.dispatch(generateSummary(range));
    }
  }

  applySummary(): Promise<unknown> {
    return this.store.dispatch(applySummary());
  }

  readMessages(): Promise<Message[]> {
    return listMessages(this.database, {conversationId: this.conversationId});
  }
}
