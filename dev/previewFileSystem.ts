import {FakeFileSystem} from '../test/fakes/fakeFileSystem';

export async function openPersistentFileSystem(): Promise<FakeFileSystem> {
  return new FakeFileSystem();
}
