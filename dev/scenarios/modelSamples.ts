import {upsertModel} from '../../app/database/modelRepository';
import {createBundledModel, type Model} from '../../app/domain/model';
import {getPartialPath} from '../../app/services/models/modelFiles';
import {DEMO_MANIFEST} from '../../test/fakes/fakeBundledModel';
import type {FakeServices} from '../../test/fakes/fakeServices';
import {LISTED_MODEL} from '../../test/modelSeeds';
import {connectStandIn} from '../standIn/standInClient';
import type {ScenarioContext} from './scenario';

const DOWNLOADED_BYTES = 800e6;
const BYTES_PER_SECOND = 9e6;

function createCatalogEntry(
  id: string,
  name: string,
  quantisation: string,
  sizeBytes: number,
): object {
  const fileName = `demo-model-${quantisation.toLowerCase()}.gguf`;
  return {id, name, fileName, quantisation, sizeBytes, trainedContext: 4096};
}

export const SAMPLE_CATALOG = [
  createCatalogEntry('sample-q5', 'Demo model 5-bit', 'Q5_K_M', 1.34e9),
  createCatalogEntry('sample-q8', LISTED_MODEL.name, 'Q8_0', LISTED_MODEL.sizeBytes),
  createCatalogEntry('sample-f16', 'Demo model 16-bit', 'F16', 3.8e9),
  createCatalogEntry('sample-f32', 'Demo model 32-bit', 'F32', 7.2e9),
];

/** Makes each source answer its first request with a list, or with a status code. */
export async function replaceListings(
  {services}: ScenarioContext,
  responses: {catalog: object[] | number; hub: object[] | number},
): Promise<void> {
  const standIn = connectStandIn(services.addresses);
  const responsesByPath = {'/models.json': responses.catalog, '/repos/': responses.hub};
  for (const [path, response] of Object.entries(responsesByPath)) {
    const fields =
      typeof response === 'number' ? {statusCode: response} : {statusCode: 200, body: response};
    await standIn.addFault({path, type: 'respond', count: 1, ...fields});
  }
}

export async function seedModels({database}: ScenarioContext, ...models: Model[]): Promise<void> {
  for (const model of [createBundledModel(DEMO_MANIFEST, true), ...models]) {
    await upsertModel(database, model);
  }
}

/** Tracks only file sizes, because a page cannot hold a file of this size. Verification never ends. */
function simulateTransfer({fileSystem, fileTransfer}: FakeServices, model: Model): void {
  const sizesByPath = new Map([[getPartialPath(model), model.downloadedBytes]]);
  fileSystem.getFileSize = async path => sizesByPath.get(path) ?? null;
  fileSystem.readBytes = () => new Promise(() => {});
  fileSystem.appendFile = async (sourcePath, path) => {
    sizesByPath.set(path, (sizesByPath.get(path) ?? 0) + (sizesByPath.get(sourcePath) ?? 0));
  };
  fileTransfer.downloadToFile = async ({headers, destinationPath}) => {
    const [firstOffset, lastOffset] = headers.Range?.match(/\d+/g) ?? [];
    const byteCount = Number(lastOffset) - Number(firstOffset) + 1;
    await new Promise(resolve => setTimeout(resolve, (byteCount * 1000) / BYTES_PER_SECOND));
    sizesByPath.set(destinationPath, byteCount);
    return {statusCode: 206, headers: {}};
  };
}

/** Stores a 1.9 GB download that a restart interrupted at 42%. */
export async function seedDownload(
  context: ScenarioContext,
  changes: Partial<Model> = {},
): Promise<void> {
  const model: Model = {
    ...LISTED_MODEL,
    filePath: 'models/sample.gguf',
    state: 'downloading',
    downloadedBytes: DOWNLOADED_BYTES,
    ...changes,
  };
  simulateTransfer(context.services, model);
  await seedModels(context, model);
}
