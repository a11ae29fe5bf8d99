import type {Buffer} from 'buffer';
import {assertWithinLimit, MAX_BACKUP_BYTES} from '../../domain/backup/backupFormat';
import {BackupSplitter} from '../../domain/backup/backupSplitter';
import {
  parseConversation,
  validateEnvelope,
  validateFirstChunk,
} from '../../domain/backup/parseBackup';
import {createTimeSlicer} from '../timeSlicer';
import type {BackupJob} from './backupJob';

const CHUNK_BYTES = 128 * 1024;

/** Passes each conversation's JSON to visitConversation, then validates the rest of the file. */
export async function readBackupFile(
  job: BackupJob,
  visitConversation: (bytes: Buffer) => Promise<void> | void,
): Promise<void> {
  const {fileSystem, path} = job;
  const sizeBytes = (await fileSystem.getFileSize(path)) ?? 0;
  assertWithinLimit(sizeBytes, MAX_BACKUP_BYTES);

  const yieldWhenDue = createTimeSlicer();
  const splitter = new BackupSplitter();
  let conversationCount = 0;
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    const chunk = await fileSystem.readBytes(path, offset, CHUNK_BYTES);
    if (offset === 0) {
      validateFirstChunk(chunk);
    }
    for (const bytes of splitter.addChunk(chunk)) {
      conversationCount += 1;
      await visitConversation(bytes);
      await yieldWhenDue();
    }
    job.onProgress((offset + chunk.length) / sizeBytes);
    await yieldWhenDue();
  }
  validateEnvelope(splitter.takeEnvelope(), conversationCount);
}

/** Rejects with a BackupError unless the whole file can be restored. */
export async function validateBackupFile(job: BackupJob): Promise<void> {
  // The envelope's error comes first: another format or version explains an invalid conversation.
  let conversationError: unknown;
  await readBackupFile(job, bytes => {
    try {
      if (conversationError === undefined) {
        parseConversation(bytes);
      }
    } catch (error) {
      conversationError = error;
    }
  });
  if (conversationError !== undefined) {
    throw conversationError;
  }
}
