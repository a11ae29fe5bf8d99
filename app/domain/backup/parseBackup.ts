import {Buffer} from 'buffer';
import {z} from 'zod';
import {BackupError} from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupConversation,
  backupConversationSchema,
} from './backupFormat';

const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
const SIGNATURE_BYTES = 1024;

const headerSchema = z.object({format: z.literal(BACKUP_FORMAT), version: z.int().positive()});

function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new BackupError('damaged', String(error));
  }
}

/** Refuses a file that cannot be a JSON object in UTF-8, before the rest of it is read. */
export function validateFirstChunk(chunk: Uint8Array): void {
  const signature = Buffer.from(chunk.subarray(0, SIGNATURE_BYTES));
  if (UTF16_BYTE_ORDER_MARKS.includes(signature.toString('hex', 0, 2))) {
    throw new BackupError('wrongEncoding', 'The file is UTF-16, expected UTF-8');
  }
  // \s includes the byte-order mark.
  if (/^\s*[^\s{]/.test(signature.toString())) {
    throw new BackupError('notBackup', 'The file does not start with "{"');
  }
}

export function parseConversation(bytes: Buffer): BackupConversation {
  const text = bytes.toString();
  // Decoding replaces each invalid sequence with U+FFFD, which a message can also contain.
  if (text.includes('\ufffd') && !bytes.equals(Buffer.from(text))) {
    throw new BackupError('wrongEncoding', 'A conversation has bytes that are not UTF-8');
  }
  return parseJson(text, backupConversationSchema);
}

/** Validates the output of BackupSplitter, which took conversationCount objects out of it. */
export function validateEnvelope(
  {bytes, isClosed}: {bytes: Buffer; isClosed: boolean},
  conversationCount: number,
): void {
  // trim removes a byte-order mark.
  const text = bytes.toString().trim();
  if (!text.includes(JSON.stringify(BACKUP_FORMAT))) {
    throw new BackupError('notBackup', `format is not "${BACKUP_FORMAT}"`);
  }
  if (!isClosed) {
    throw new BackupError('truncated', `The file ends after ${conversationCount} conversations`);
  }
  const {version} = parseJson(text, headerSchema);
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version is ${version}, expected ${BACKUP_VERSION}`);
  }
  parseJson(text, z.object({conversations: z.array(z.object({})).length(conversationCount)}));
}
