import type {NativeStackScreenProps} from '@react-navigation/native-stack';

type ConversationParams = {conversationId: string};
type MessageParams = {messageId: string};
type ModelParams = {modelId: string};

export type RouteParams = {
  Welcome: undefined;
  ConversationList: undefined;
  /** messageId opens the chat at that message instead of at the newest one. */
  Chat: ConversationParams & Partial<MessageParams>;
  Settings: undefined;
  GenerationSettings: undefined;
  NetworkActivity: undefined;
  Backup: undefined;
  About: undefined;
  Licences: undefined;
  LicenceDetail: {packageName: string};
  Models: undefined;
  ModelDetail: ModelParams;

  ConversationMenu: ConversationParams;
  RenameConversation: ConversationParams & {title: string};
  DeleteConversation: ConversationParams & {title: string};
  ChatMenu: ConversationParams;
  MessageMenu: MessageParams;
  DeleteMessage: MessageParams;
  SelectText: MessageParams;
  RewriteMenu: MessageParams;
  Summary: ConversationParams;
  EditSummary: ConversationParams;
  RemoveSummary: ConversationParams;
  Feedback: ConversationParams;
  ConfirmFeedback: ConversationParams;
  LanguageMenu: undefined;
  ResetSettings: undefined;
  DeleteModel: ModelParams;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RouteParams {}
  }
}
