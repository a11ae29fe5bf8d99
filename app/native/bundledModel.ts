import {exists, MainBundlePath, readFile} from '@dr.pogodin/react-native-fs';
import type {BundledModel} from '../services/bundledModel';
import {MANIFEST_RESOURCE_PATH, MODEL_RESOURCE_PATH, parseModelManifest} from './modelManifest';

const MANIFEST_PATH = `${MainBundlePath}/${MANIFEST_RESOURCE_PATH}`;
const MODEL_PATH = `${MainBundlePath}/${MODEL_RESOURCE_PATH}`;

/** iOS loads the model directly from the app bundle. */
export const bundledModel: BundledModel = {
  async readManifest() {
    if (!(await exists(MANIFEST_PATH))) {
      return null;
    }
    return parseModelManifest(await readFile(MANIFEST_PATH, 'utf8'));
  },

  async prepareFile() {
    if (!(await exists(MODEL_PATH))) {
      throw new Error(`${MODEL_PATH} does not exist`);
    }
    return MODEL_PATH;
  },
};
