import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {MODEL_DIRECTORY, stageModel} from '../../scripts/model/stageModel';
import {buildGguf} from '../gguf/buildGguf';
import {createTemporaryDirectory, writeModelFile} from './fixtures';

const firstFile = Buffer.from(buildGguf({name: 'First'}));

async function createProjectWithModel(context) {
  const projectDirectory = createTemporaryDirectory(context);
  await stageModel(writeModelFile(context, firstFile), projectDirectory);
  return projectDirectory;
}

function readStagedFiles(projectDirectory) {
  const directory = join(projectDirectory, MODEL_DIRECTORY);
  return {
    fileNames: readdirSync(directory),
    model: readFileSync(join(directory, 'model.gguf')),
    manifest: JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8')),
  };
}

function runCommand(...args) {
  return spawnSync('npm', ['run', '--silent', 'bundle:model', '--', ...args], {encoding: 'utf8'});
}

test('stages exactly the model and its manifest', async context => {
  const {fileNames, model} = readStagedFiles(await createProjectWithModel(context));

  assert.deepEqual(fileNames, ['manifest.json', 'model.gguf']);
  assert.deepEqual(model, firstFile);
});

test('describes the source file in the manifest', async context => {
  const {manifest} = readStagedFiles(await createProjectWithModel(context));

  assert.equal(manifest.fileName, 'generated.gguf');
  assert.equal(manifest.sizeBytes, firstFile.length);
  assert.equal(manifest.sha256, createHash('sha256').update(firstFile).digest('hex'));
  assert.equal(manifest.metadata.name, 'First');
});

test('replaces a staged model', async context => {
  const projectDirectory = await createProjectWithModel(context);
  const secondFile = Buffer.from(buildGguf({name: 'Second'}));

  await stageModel(writeModelFile(context, secondFile), projectDirectory);

  const {model, manifest} = readStagedFiles(projectDirectory);
  assert.deepEqual(model, secondFile);
  assert.equal(manifest.metadata.name, 'Second');
});

test('accepts the staged model as its source', async context => {
  const projectDirectory = await createProjectWithModel(context);

  await stageModel(join(projectDirectory, MODEL_DIRECTORY, 'model.gguf'), projectDirectory);

  assert.deepEqual(readStagedFiles(projectDirectory).model, firstFile);
});

test('keeps the staged model when the new file is refused', async context => {
  const projectDirectory = await createProjectWithModel(context);
  const truncatedPath = writeModelFile(context, firstFile.subarray(0, -1));

  await assert.rejects(stageModel(truncatedPath, projectDirectory), {code: 'truncated'});

  assert.deepEqual(readStagedFiles(projectDirectory).model, firstFile);
});

for (const [cause, file] of Object.entries({
  'is not GGUF': Buffer.from('<html></html>'),
  'is truncated': firstFile.subarray(0, -1),
  'has no chat template': buildGguf({hasChatTemplate: false}),
})) {
  test(`the command fails with the cause when the file ${cause}`, context => {
    const {status, stderr} = runCommand(writeModelFile(context, file));

    assert.equal(status, 1);
    assert.ok(stderr.includes(`generated.gguf: The file ${cause}`), stderr);
  });
}

test('the command prints its usage without an argument', () => {
  const {status, stderr} = runCommand();

  assert.equal(status, 2);
  assert.match(stderr, /^Usage: npm run bundle:model/);
});
