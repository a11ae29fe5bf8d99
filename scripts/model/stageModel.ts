import {constants, existsSync} from 'node:fs';
import {copyFile, mkdir, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {ModelManifest} from '../../app/domain/model';
import {readModelManifest} from './readModelManifest';

/** Relative to the project. Both phone builds package this directory. */
export const MODEL_DIRECTORY = 'android/model_pack/src/main/assets/model';

/** Outside the assets, so that no build packages the remains of an interrupted run. */
const WORK_DIRECTORY = 'build/model-staging';

/**
 * Replaces MODEL_DIRECTORY with model.gguf and manifest.json. The directory is renamed into
 * position, so a build never finds a partial file or the manifest of another model.
 */
export async function stageModel(
  filePath: string,
  projectDirectory: string,
): Promise<ModelManifest> {
  const manifest = await readModelManifest(filePath);
  const modelDirectory = join(projectDirectory, MODEL_DIRECTORY);
  const workDirectory = join(projectDirectory, WORK_DIRECTORY);
  const nextDirectory = join(workDirectory, 'next');

  await rm(workDirectory, {recursive: true, force: true});
  await mkdir(nextDirectory, {recursive: true});
  await copyFile(filePath, join(nextDirectory, 'model.gguf'), constants.COPYFILE_FICLONE);
  await writeFile(join(nextDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);

  await mkdir(dirname(modelDirectory), {recursive: true});
  if (existsSync(modelDirectory)) {
    await rename(modelDirectory, join(workDirectory, 'previous'));
  }
  await rename(nextDirectory, modelDirectory);
  await rm(workDirectory, {recursive: true});
  return manifest;
}
