import {createHash} from 'node:crypto';
import {decodeModelMetadata} from '../../../app/domain/gguf/readGgufMetadata';
import {readGgufFile} from '../../../scripts/model/readGgufFile';
import {DEMO_MANIFEST} from '../../../test/fakes/fakeBundledModel';
import {buildGguf} from '../../../test/gguf/buildGguf';

export interface ModelFile {
  fileName: string;
  bytes: Uint8Array;
  sha256: string;
}

export type ModelFiles = Record<'q8' | 'q5' | 'q4' | 'q2', ModelFile>;

/** The bytes that each unit of feedForwardWidth adds to a generated model. */
const BYTES_PER_WIDTH_UNIT = 384;

let cachedFiles: Promise<ModelFiles> | undefined;

/** With MODEL_PATH, that file is the preview's bundled model. */
async function readFamilyArchitecture(): Promise<string> {
  const path = process.env.MODEL_PATH;
  const metadata = path ? await readGgufFile(path, decodeModelMetadata) : DEMO_MANIFEST.metadata;
  return metadata.architecture;
}

async function buildModelFiles(): Promise<ModelFiles> {
  const architecture = await readFamilyArchitecture();

  function buildFile(fileName: string, fileType: number, approximateBytes: number): ModelFile {
    const bytes = buildGguf({
      seed: fileType,
      name: DEMO_MANIFEST.metadata.name,
      architecture,
      shape: {feedForwardWidth: Math.round(approximateBytes / BYTES_PER_WIDTH_UNIT)},
      entries: {'general.file_type': fileType},
    });
    return {fileName, bytes, sha256: createHash('sha256').update(bytes).digest('hex')};
  }

  return {
    q8: buildFile('demo-model-q8_0.gguf', 7, 24e6),
    q5: buildFile('demo-model-q5_k_m.gguf', 17, 8e6),
    q4: buildFile('demo-model-q4_0.gguf', 2, 3e6),
    q2: buildFile('demo-model-q2_k.gguf', 10, 2e6),
  };
}

/** Generated models of the bundled model's family. They are built on the first call. */
export function getModelFiles(): Promise<ModelFiles> {
  cachedFiles ??= buildModelFiles();
  return cachedFiles;
}
