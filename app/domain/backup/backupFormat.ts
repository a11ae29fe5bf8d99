import {z} from 'zod';
import {MESSAGE_ROLES, MESSAGE_STATUSES, REWRITE_ACTIONS} from '../conversation';
import {LANGUAGES} from '../language';
import {BackupError} from './backupError';

export const BACKUP_FORMAT = 'passiar-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTES = 1e9;
/** One conversation is the most that a backup or a restore holds in memory. */
export const MAX_CONVERSATION_BYTES = 100e6;

const MAX_TIMESTAMP = Date.UTC(9999, 0);

const idSchema = z.string().regex(/^[\w.:-]{1,200}$/);
const countSchema = z.int().nonnegative();
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

const messageSchema = z.object({
  id: idSchema,
  sequence: z.int32().nonnegative(),
  role: z.enum(MESSAGE_ROLES),
  content: z.string(),
  createdAt: timestampSchema,
  tokenCount: countSchema,
  summarised: z.boolean(),
  status: z
    .enum(MESSAGE_STATUSES)
    .overwrite(status => (status === 'streaming' ? 'stopped' : status)),
  reachedLengthLimit: z.boolean(),
  usedSearch: z.boolean(),
  sources: z.array(z.object({title: z.string(), url: z.string(), snippet: z.string()})),
  rewriteAction: z.enum(REWRITE_ACTIONS).nullable(),
});

type BackupMessage = z.infer<typeof messageSchema>;

function hasDistinctIds(messages: BackupMessage[]): boolean {
  return new Set(messages.map(message => message.id)).size === messages.length;
}

function isInSequence(messages: BackupMessage[]): boolean {
  return messages.every(({sequence}, index) => sequence > (messages[index - 1]?.sequence ?? -1));
}

const summarySchema = z.object({
  id: idSchema,
  content: z.string(),
  coversUpToMessageId: idSchema,
  createdAt: timestampSchema,
  tokenCount: countSchema,
});

/** Leaves out the fields that cache results of this phone's tokenizer and settings. */
export const backupConversationSchema = z.object({
  id: idSchema,
  title: z.string(),
  modelId: z.string(),
  modelName: z.string(),
  language: z.enum(LANGUAGES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  isPinned: z.boolean(),
  tokenCount: countSchema,
  summary: summarySchema.nullable(),
  messages: z
    .array(messageSchema)
    .refine(hasDistinctIds, 'Expected distinct message IDs')
    .refine(isInSequence, 'Expected increasing sequence values'),
});

export type BackupConversation = z.infer<typeof backupConversationSchema>;

export function assertWithinLimit(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new BackupError('tooLarge', `sizeBytes is ${sizeBytes}, expected at most ${maxBytes}`);
  }
}
