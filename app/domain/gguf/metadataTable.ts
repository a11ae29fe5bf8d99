import {GgufError} from './ggufError';
import {getUint64, type HeaderReader} from './headerReader';

const MAX_KEY_BYTES = 1024;
const MAX_STRING_BYTES = 512 * 1024;
const MAX_ARRAY_LENGTH = 2_000_000;
const NUMBERS_PER_READ = 16_384;

const STRING_TYPE = 8;
const ARRAY_TYPE = 9;

interface NumberType {
  byteLength: number;
  decode: (view: DataView, offset: number) => number;
}

/** Indexed by gguf_type. Type 7 is a boolean. */
const NUMBER_TYPES: Record<number, NumberType> = {
  0: {byteLength: 1, decode: (view, offset) => view.getUint8(offset)},
  1: {byteLength: 1, decode: (view, offset) => view.getInt8(offset)},
  2: {byteLength: 2, decode: (view, offset) => view.getUint16(offset, true)},
  3: {byteLength: 2, decode: (view, offset) => view.getInt16(offset, true)},
  4: {byteLength: 4, decode: (view, offset) => view.getUint32(offset, true)},
  5: {byteLength: 4, decode: (view, offset) => view.getInt32(offset, true)},
  6: {byteLength: 4, decode: (view, offset) => view.getFloat32(offset, true)},
  7: {byteLength: 1, decode: (view, offset) => view.getUint8(offset)},
  10: {byteLength: 8, decode: getUint64},
  11: {byteLength: 8, decode: getUint64},
  12: {byteLength: 8, decode: (view, offset) => view.getFloat64(offset, true)},
};

/** A scalar is located as an array of one element. */
interface ValueLocation {
  elementType: number;
  elementCount: number;
  offset: number;
}

function getNumberType(type: number, key: string): NumberType {
  const numberType = NUMBER_TYPES[type];
  if (!numberType) {
    throw new GgufError('malformed', `${key} has the unexpected value type ${type}`);
  }
  return numberType;
}

/** The key-value section of a header. A value is decoded only when it is requested. */
export class MetadataTable {
  private readonly reader: HeaderReader;
  private readonly locations = new Map<string, ValueLocation>();

  constructor(reader: HeaderReader) {
    this.reader = reader;
  }

  /** Records the location of the entry at the reader's offset, and advances past it. */
  async indexEntry(): Promise<void> {
    const {reader} = this;
    const key = await reader.readString(MAX_KEY_BYTES);
    const type = await reader.readUint32();
    const isArray = type === ARRAY_TYPE;
    const elementType = isArray ? await reader.readUint32() : type;
    const elementCount = isArray ? await reader.readCount(`length of ${key}`, MAX_ARRAY_LENGTH) : 1;
    this.locations.set(key, {elementType, elementCount, offset: reader.offset});
    if (elementType === STRING_TYPE) {
      await reader.skipStrings(elementCount);
    } else {
      reader.skipBytes(elementCount * getNumberType(elementType, key).byteLength);
    }
  }

  getElementCount(key: string): number {
    return this.locations.get(key)?.elementCount ?? 0;
  }

  async readNumber(key: string): Promise<number | undefined> {
    return (await this.readNumbers(key))[0];
  }

  /** Resolves to an empty array when the key is absent. */
  async readNumbers(key: string): Promise<number[]> {
    const location = this.locations.get(key);
    if (!location) {
      return [];
    }
    const {byteLength, decode} = getNumberType(location.elementType, key);
    const numbers: number[] = [];
    this.reader.offset = location.offset;
    while (numbers.length < location.elementCount) {
      const count = Math.min(NUMBERS_PER_READ, location.elementCount - numbers.length);
      const view = await this.reader.readView(count * byteLength);
      for (let index = 0; index < count; index += 1) {
        numbers.push(decode(view, index * byteLength));
      }
    }
    return numbers;
  }

  async readString(key: string): Promise<string | undefined> {
    return (await this.readStrings(key, [0]))[0];
  }

  /** Decodes the elements at ascendingIndexes, and omits those that do not exist. */
  async readStrings(key: string, ascendingIndexes: number[]): Promise<string[]> {
    const location = this.locations.get(key);
    if (!location) {
      return [];
    }
    if (location.elementType !== STRING_TYPE) {
      throw new GgufError('malformed', `${key} is not a string`);
    }
    const strings: string[] = [];
    let nextIndex = 0;
    this.reader.offset = location.offset;
    for (const index of ascendingIndexes.filter(value => value < location.elementCount)) {
      await this.reader.skipStrings(index - nextIndex);
      strings.push(await this.reader.readString(MAX_STRING_BYTES));
      nextIndex = index + 1;
    }
    return strings;
  }
}
