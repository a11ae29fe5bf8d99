import {createTestContext} from '../../../test/testServices';
import {createAppStore} from '../store';
import {startApp} from './startupThunks';

test('frees the space of an interrupted import when the disk is full', async () => {
  const {services, fileSystem, sqlDriver} = await createTestContext({});
  fileSystem.files.set('temporary/import.gguf', new Uint8Array(1));
  sqlDriver.isDiskFull = true;

  await createAppStore(services).dispatch(startApp());

  expect(fileSystem.listFilePaths('temporary')).toEqual([]);
});
