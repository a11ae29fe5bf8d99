import {Buffer} from 'buffer';
import {listConversationIds, readBackupConversation} from '../../database/backupRepository';
import {
  assertWithinLimit,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  MAX_CONVERSATION_BYTES,
} from '../../domain/backup/backupFormat';
import {createTimeSlicer} from '../timeSlicer';
import type {BackupJob} from './backupJob';

const HEADER = `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"conversations":[`;
const FOOTER = '\n]}\n';
/** The file system encodes text on the JS thread, so a longer append would hold up the screen. */
const APPEND_LENGTH = 128 * 1024;

export interface WrittenBackup {
  conversationCount: number;
  sizeBytes: number;
}

/** Applies the schema and the size limits of a restore, so that the file can always be restored. */
export async function writeBackupFile(job: BackupJob): Promise<WrittenBackup> {
  const {database, fileSystem, path} = job;
  const yieldWhenDue = createTimeSlicer();
  const conversationIds = await listConversationIds(database);
  let pendingText = HEADER;
  let sizeBytes = HEADER.length + FOOTER.length;
  let conversationCount = 0;

  await fileSystem.deletePath(path);
  for (const [index, conversationId] of conversationIds.entries()) {
    const conversation = await readBackupConversation(database, conversationId);
    // Null when the user has deleted the conversation since it was listed.
    if (conversation) {
      const line = `${conversationCount === 0 ? '' : ','}\n${JSON.stringify(conversation)}`;
      const lineBytes = Buffer.byteLength(line);
      conversationCount += 1;
      sizeBytes += lineBytes;
      assertWithinLimit(lineBytes, MAX_CONVERSATION_BYTES);
      assertWithinLimit(sizeBytes, MAX_BACKUP_BYTES);
      pendingText += line;
    }
    if (pendingText.length >= APPEND_LENGTH) {
      await fileSystem.appendText(path, pendingText);
      pendingText = '';
    }
    job.onProgress((index + 1) / conversationIds.length);
    await yieldWhenDue();
  }
  await fileSystem.appendText(path, pendingText + FOOTER);
  return {conversationCount, sizeBytes};
}
