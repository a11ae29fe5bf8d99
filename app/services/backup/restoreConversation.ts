import {hasContentIdConflict, insertBackupConversation} from '../../database/backupRepository';
import {findConversation} from '../../database/conversationRepository';
import type {Database} from '../../database/database';
import {listMessages} from '../../database/messageRepository';
import type {BackupConversation} from '../../domain/backup/backupFormat';
import {
  containsMessages,
  deriveCopyId,
  replaceContentIds,
  type RestoreOutcome,
} from '../../domain/backup/restoreRules';

/**
 * Stores conversation in one transaction, unless the stored conversation with its ID, or a copy of
 * that, contains its messages. Changes no stored row. copyLabel ends the title of a copy.
 */
export async function restoreConversation(
  database: Database,
  conversation: BackupConversation,
  copyLabel: string,
): Promise<RestoreOutcome> {
  let conversationId = conversation.id;
  while (await findConversation(database, conversationId)) {
    if (containsMessages(await listMessages(database, {conversationId}), conversation.messages)) {
      return 'skipped';
    }
    conversationId = deriveCopyId(conversationId);
  }

  const isCopy = conversationId !== conversation.id;
  const hasConflict = await hasContentIdConflict(database, conversation);
  await insertBackupConversation(database, {
    ...(hasConflict ? replaceContentIds(conversation) : conversation),
    id: conversationId,
    title: isCopy ? `${conversation.title} ${copyLabel}` : conversation.title,
  });
  return isCopy ? 'copied' : 'added';
}
