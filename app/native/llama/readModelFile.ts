import {read, stat} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {decodeControlTokens} from '../../domain/gguf/decodeControlTokens';
import {parseGgufHeader} from '../../domain/gguf/parseGgufHeader';
import {decodeModelMetadata} from '../../domain/gguf/readGgufMetadata';
import type {SizedModel} from '../../domain/memory';

interface ModelFile extends SizedModel {
  controlTokens: string[];
}

/** Validates the file before llama.rn opens it. llama.rn does not expose the token types. */
export async function readModelFile(modelPath: string): Promise<ModelFile> {
  const {size: sizeBytes} = await stat(modelPath);
  const table = await parseGgufHeader(
    async (offset, length) => toByteArray(await read(modelPath, length, offset, 'base64')),
    sizeBytes,
  );
  const metadata = await decodeModelMetadata(table);
  return {sizeBytes, metadata, controlTokens: await decodeControlTokens(table)};
}
