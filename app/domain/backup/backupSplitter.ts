import {Buffer} from 'buffer';
import {BackupError} from './backupError';
import {assertWithinLimit, MAX_CONVERSATION_BYTES} from './backupFormat';

const [QUOTE, BACKSLASH, OPENING_BRACE, CLOSING_BRACE] = Buffer.from('"\\{}');
const CONVERSATION_DEPTH = 2;
const PLACEHOLDER = Buffer.from('{}');
const MAX_ENVELOPE_BYTES = 16e6;

/** Collects bytes without copying them until they are taken. */
class ByteQueue {
  length = 0;
  private parts: Uint8Array[] = [];

  addBytes(bytes: Uint8Array): void {
    this.parts.push(bytes);
    this.length += bytes.length;
  }

  takeBytes(): Buffer {
    const bytes = Buffer.concat(this.parts);
    this.parts = [];
    this.length = 0;
    return bytes;
  }
}

/**
 * Splits a backup's chunks into JSON texts that are small enough for JSON.parse: each object inside
 * the root object, and the envelope, which is the rest of the file with `{}` for each such object.
 */
export class BackupSplitter {
  private depth = 0;
  private isInString = false;
  private isEscaped = false;
  private readonly conversation = new ByteQueue();
  private readonly envelope = new ByteQueue();

  /** Returns the conversations that end in this chunk. */
  addChunk(chunk: Uint8Array): Buffer[] {
    const conversations: Buffer[] = [];
    let startIndex = 0;
    for (let index = 0; index < chunk.length; index++) {
      const byte = chunk[index];
      if (this.isEscaped) {
        this.isEscaped = false;
      } else if (byte === QUOTE) {
        this.isInString = !this.isInString;
      } else if (this.isInString) {
        this.isEscaped = byte === BACKSLASH;
      } else if (byte === OPENING_BRACE) {
        this.addBytes(chunk.subarray(startIndex, index));
        startIndex = index;
        this.depth += 1;
      } else if (byte === CLOSING_BRACE) {
        this.addBytes(chunk.subarray(startIndex, index + 1));
        startIndex = index + 1;
        if (this.depth === CONVERSATION_DEPTH) {
          conversations.push(this.conversation.takeBytes());
          this.envelope.addBytes(PLACEHOLDER);
        }
        this.depth -= 1;
      }
    }
    this.addBytes(chunk.subarray(startIndex));
    return conversations;
  }

  /** isClosed is false when the chunks ended inside an object. */
  takeEnvelope(): {bytes: Buffer; isClosed: boolean} {
    return {bytes: this.envelope.takeBytes(), isClosed: this.depth <= 0};
  }

  private addBytes(bytes: Uint8Array): void {
    if (this.depth >= CONVERSATION_DEPTH) {
      this.conversation.addBytes(bytes);
      assertWithinLimit(this.conversation.length, MAX_CONVERSATION_BYTES);
      return;
    }
    // A copy, because a view would keep its whole chunk in memory.
    this.envelope.addBytes(bytes.slice());
    if (this.envelope.length > MAX_ENVELOPE_BYTES) {
      throw new BackupError('notBackup', `The envelope exceeds ${MAX_ENVELOPE_BYTES} bytes`);
    }
  }
}
