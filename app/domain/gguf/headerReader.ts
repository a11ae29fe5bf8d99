import {GgufError} from './ggufError';

export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

/** Small enough that decoding and scanning one chunk does not stall the JS thread. */
const CHUNK_BYTES = 128 * 1024;
/** A header with a vocabulary of 262,144 tokens and its merges has about 16 MB. */
const MAX_HEADER_BYTES = 64 * 1024 * 1024;
const LENGTH_BYTES = 8;

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Hermes has no TextDecoder. */
function decodeUtf8(view: DataView): string {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const escapes = Array.from(bytes, byte => `%${byte.toString(16).padStart(2, '0')}`);
  try {
    return decodeURIComponent(escapes.join(''));
  } catch {
    throw new GgufError('malformed', 'The header has a string that is not UTF-8');
  }
}

/** A little-endian cursor over a file, which holds one chunk in memory. */
export class HeaderReader {
  offset = 0;
  private readonly readBytes: ReadBytes;
  private readonly sizeBytes: number;
  private chunk: DataView = new DataView(new ArrayBuffer(0));
  private chunkOffset = 0;

  constructor(readBytes: ReadBytes, sizeBytes: number) {
    this.readBytes = readBytes;
    this.sizeBytes = sizeBytes;
  }

  skipBytes(length: number): void {
    this.checkBounds(length);
    this.offset += length;
  }

  async readView(length: number): Promise<DataView> {
    if (!this.isBuffered(length)) {
      await this.loadChunk(length);
    }
    const byteOffset = this.chunk.byteOffset + this.offset - this.chunkOffset;
    this.offset += length;
    return new DataView(this.chunk.buffer, byteOffset, length);
  }

  async readUint32(): Promise<number> {
    return (await this.readView(4)).getUint32(0, true);
  }

  async readUint64(): Promise<number> {
    return getUint64(await this.readView(LENGTH_BYTES), 0);
  }

  async readCount(name: string, maxCount: number): Promise<number> {
    const count = await this.readUint64();
    if (count > maxCount) {
      throw new GgufError('malformed', `The ${name} is ${count}, expected at most ${maxCount}`);
    }
    return count;
  }

  async readString(maxLength: number): Promise<string> {
    return decodeUtf8(await this.readView(await this.readCount('string length', maxLength)));
  }

  /** Awaits once for each chunk instead of once for each string. */
  async skipStrings(count: number): Promise<void> {
    for (let index = 0; index < count; index += 1) {
      if (!this.isBuffered(LENGTH_BYTES)) {
        await this.loadChunk(LENGTH_BYTES);
      }
      this.skipBytes(LENGTH_BYTES + getUint64(this.chunk, this.offset - this.chunkOffset));
    }
  }

  private isBuffered(length: number): boolean {
    const start = this.offset - this.chunkOffset;
    return start >= 0 && start + length <= this.chunk.byteLength;
  }

  private async loadChunk(minLength: number): Promise<void> {
    this.checkBounds(minLength);
    const length = Math.min(Math.max(minLength, CHUNK_BYTES), this.sizeBytes - this.offset);
    const bytes = await this.readBytes(this.offset, length);
    if (bytes.length < minLength) {
      throw new GgufError('truncated', `The file ends at byte ${this.offset + bytes.length}`);
    }
    this.chunk = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.chunkOffset = this.offset;
  }

  private checkBounds(length: number): void {
    if (this.offset + length > MAX_HEADER_BYTES) {
      throw new GgufError('malformed', `The header exceeds ${MAX_HEADER_BYTES} bytes`);
    }
    if (this.offset + length > this.sizeBytes) {
      const message = `The file is truncated inside its header, at byte ${this.sizeBytes}`;
      throw new GgufError('truncated', message);
    }
  }
}
