import {spawnSync} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {ProjectCopy} from '../../test/native/projectCopy';

let project;

beforeEach(() => {
  project = new ProjectCopy();
});

afterEach(() => project.deletePath('.'));

function runBuildPhase(configuration) {
  return spawnSync('sh', [join(project.rootDirectory, 'ios/copy-model.sh')], {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      SRCROOT: join(project.rootDirectory, 'ios'),
      TARGET_BUILD_DIR: project.rootDirectory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Passiar.app',
    },
  });
}

test('copies the staged model into the iOS app bundle', () => {
  project.writeFile('android/model_pack/src/main/assets/model/model.gguf', 'GGUF');
  project.writeFile('android/model_pack/src/main/assets/model/manifest.json', '{}');

  runBuildPhase('Release');

  const fileNames = readdirSync(join(project.rootDirectory, 'Passiar.app/model'));
  expect(fileNames).toEqual(['manifest.json', 'model.gguf']);
});

test('fails a release build without a model and names the command', () => {
  expect(runBuildPhase('Release')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('npm run bundle:model'),
  });
});

test('accepts a debug build without a model', () => {
  expect(runBuildPhase('Debug').status).toBe(0);
});

test('removes the model of an earlier build', () => {
  project.writeFile('Passiar.app/model/model.gguf', 'GGUF');

  runBuildPhase('Debug');

  expect(existsSync(join(project.rootDirectory, 'Passiar.app/model'))).toBe(false);
});
