import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {basename} from 'node:path';
import {decodeModelMetadata} from '../../app/domain/gguf/readGgufMetadata';
import type {ModelManifest} from '../../app/domain/model';
import {readGgufFile} from './readGgufFile';

async function computeSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

/** Rejects with a GgufError unless the file is a complete GGUF chat model. */
export async function readModelManifest(filePath: string): Promise<ModelManifest> {
  const metadata = await readGgufFile(filePath, decodeModelMetadata);
  return {
    fileName: basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    sha256: await computeSha256(filePath),
    metadata,
  };
}
