import {GgufError} from './ggufError';
import {HeaderReader, type ReadBytes} from './headerReader';
import {MetadataTable} from './metadataTable';
import {BLOCK_LAYOUTS} from './quantisation';

/** "GGUF" as a little-endian integer. */
const MAGIC_NUMBER = 0x46554747;
const SUPPORTED_VERSIONS = [2, 3];
const DEFAULT_ALIGNMENT = 32;
const MAX_ENTRY_COUNT = 4096;
const MAX_TENSOR_COUNT = 16_384;
const MAX_DIMENSION_COUNT = 4;

/** Reads one tensor description. The result is relative to the start of the tensor data. */
async function readTensorEndOffset(reader: HeaderReader): Promise<number> {
  await reader.skipStrings(1);
  const dimensionCount = await reader.readUint32();
  if (dimensionCount > MAX_DIMENSION_COUNT) {
    throw new GgufError('malformed', `A tensor has ${dimensionCount} dimensions`);
  }
  let elementCount = 1;
  for (let index = 0; index < dimensionCount; index += 1) {
    elementCount *= await reader.readUint64();
  }
  const type = await reader.readUint32();
  const block = BLOCK_LAYOUTS[type];
  if (!block) {
    throw new GgufError('unsupportedQuantisation', `Tensor type ${type} is not supported`);
  }
  return (await reader.readUint64()) + (elementCount / block.elementCount) * block.byteLength;
}

/** Checks the structure of the header, and that the file holds every tensor that it describes. */
export async function parseGgufHeader(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<MetadataTable> {
  const reader = new HeaderReader(readBytes, sizeBytes);
  if (sizeBytes < 4 || (await reader.readUint32()) !== MAGIC_NUMBER) {
    throw new GgufError('notGguf', 'The file is not GGUF: it lacks the magic number');
  }
  const version = await reader.readUint32();
  if (!SUPPORTED_VERSIONS.includes(version)) {
    throw new GgufError('unsupportedVersion', `The GGUF version is ${version}, expected 2 or 3`);
  }
  const tensorCount = await reader.readCount('tensor count', MAX_TENSOR_COUNT);
  const entryCount = await reader.readCount('metadata entry count', MAX_ENTRY_COUNT);

  const table = new MetadataTable(reader);
  for (let index = 0; index < entryCount; index += 1) {
    await table.indexEntry();
  }
  let dataBytes = 0;
  for (let index = 0; index < tensorCount; index += 1) {
    dataBytes = Math.max(dataBytes, await readTensorEndOffset(reader));
  }
  const headerBytes = reader.offset;

  const splitCount = (await table.readNumber('split.count')) ?? 1;
  if (splitCount > 1) {
    throw new GgufError('splitFile', `The file is one of ${splitCount} parts of a split model`);
  }
  if (tensorCount === 0) {
    throw new GgufError('malformed', 'The file has no tensors');
  }
  const alignment = (await table.readNumber('general.alignment')) ?? DEFAULT_ALIGNMENT;
  if (!Number.isInteger(Math.log2(alignment))) {
    throw new GgufError('malformed', `general.alignment is ${alignment}, expected a power of 2`);
  }
  const expectedBytes = Math.ceil(headerBytes / alignment) * alignment + dataBytes;
  if (sizeBytes < expectedBytes) {
    const message = `The file is truncated: it has ${sizeBytes} bytes, expected ${expectedBytes}`;
    throw new GgufError('truncated', message);
  }
  return table;
}
