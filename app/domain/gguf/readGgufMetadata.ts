import {z} from 'zod';
import type {ModelMetadata} from '../model';
import {GgufError} from './ggufError';
import type {ReadBytes} from './headerReader';
import type {MetadataTable} from './metadataTable';
import {parseGgufHeader} from './parseGgufHeader';
import {QUANTISATION_NAMES} from './quantisation';

/** LLAMA_MAX_LAYERS in llama.cpp. */
const MAX_LAYER_COUNT = 512;

function requireValue<Value>(key: string, value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new GgufError('malformed', `${key} is missing or invalid`);
  }
  return result.data;
}

async function readPositiveInteger(
  table: MetadataTable,
  key: string,
  maxValue = 2 ** 32,
): Promise<number> {
  return requireValue(key, await table.readNumber(key), z.int().positive().max(maxValue));
}

/** Applies the defaults of llama.cpp. A head count is one number, or one for each layer. */
async function readKvElementsPerToken(table: MetadataTable, architecture: string): Promise<number> {
  const attention = `${architecture}.attention`;
  const layerCount = await readPositiveInteger(
    table,
    `${architecture}.block_count`,
    MAX_LAYER_COUNT,
  );
  const width = await readPositiveInteger(table, `${architecture}.embedding_length`);
  const headCounts = await table.readNumbers(`${attention}.head_count`);
  const storedKvHeadCounts = await table.readNumbers(`${attention}.head_count_kv`);
  const kvHeadCounts = storedKvHeadCounts.length > 0 ? storedKvHeadCounts : headCounts;
  const defaultHeadLength = headCounts[0] ? Math.floor(width / headCounts[0]) : 0;
  const keyLength = (await table.readNumber(`${attention}.key_length`)) ?? defaultHeadLength;
  const valueLength = (await table.readNumber(`${attention}.value_length`)) ?? defaultHeadLength;

  const kvHeadSum = kvHeadCounts.reduce((sum, count) => sum + count, 0);
  const totalKvHeadCount = kvHeadCounts.length === 1 ? kvHeadSum * layerCount : kvHeadSum;
  return requireValue(attention, totalKvHeadCount * (keyLength + valueLength), z.int().min(0));
}

export async function decodeModelMetadata(table: MetadataTable): Promise<ModelMetadata> {
  const architecture = requireValue(
    'general.architecture',
    await table.readString('general.architecture'),
    z.string().min(1),
  );
  const name = (await table.readString('general.name'))?.trim();
  const licence = (await table.readString('general.license'))?.trim();
  const trainedContext = await readPositiveInteger(table, `${architecture}.context_length`);
  const kvElementsPerToken = await readKvElementsPerToken(table, architecture);
  const fileType = (await table.readNumber('general.file_type')) ?? -1;
  if (!(await table.readString('tokenizer.chat_template'))?.trim()) {
    throw new GgufError('noChatTemplate', 'The file has no chat template');
  }
  const tokenCount = table.getElementCount('tokenizer.ggml.tokens');
  return {
    name: name || architecture,
    architecture,
    quantisation: QUANTISATION_NAMES[fileType] ?? 'GGUF',
    trainedContext,
    licence: licence || null,
    kvElementsPerToken,
    vocabularySize: requireValue('tokenizer.ggml.tokens', tokenCount, z.int().positive()),
  };
}

/** Rejects with a GgufError unless the file is a complete GGUF chat model. Reads only the header. */
export async function readGgufMetadata(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<ModelMetadata> {
  return decodeModelMetadata(await parseGgufHeader(readBytes, sizeBytes));
}
