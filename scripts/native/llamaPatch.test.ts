import {createTwoFilesPatch} from 'diff';
import {ProjectCopy} from '../../test/native/projectCopy';
import {checkLlamaPatch} from './llamaPatch';

const SOURCE_PATH = 'node_modules/llama.rn/cpp/rn-completion.cpp';
const ORIGINAL_SOURCE = 'tokenize();\nlog(prompt);\ndecode();\n';
const PATCHED_SOURCE = 'tokenize();\ndecode();\n';
const PATCH = createTwoFilesPatch(
  `a/${SOURCE_PATH}`,
  `b/${SOURCE_PATH}`,
  ORIGINAL_SOURCE,
  PATCHED_SOURCE,
);

let project;

beforeEach(() => {
  project = new ProjectCopy();
  project.writeFile('patches/llama.rn+1.0.0.patch', PATCH);
  project.writeFile('node_modules/llama.rn/package.json', '{"version": "1.0.0"}');
  project.writeFile(SOURCE_PATH, PATCHED_SOURCE);
});

afterEach(() => project.deletePath('.'));

test('accepts a patched source', () => {
  expect(() => checkLlamaPatch(project.rootDirectory)).not.toThrow();
});

test('fails for an unpatched source', () => {
  project.writeFile(SOURCE_PATH, ORIGINAL_SOURCE);

  expect(() => checkLlamaPatch(project.rootDirectory)).toThrow('is not applied');
});

test('fails when the installed version has no patch', () => {
  project.writeFile('node_modules/llama.rn/package.json', '{"version": "2.0.0"}');

  expect(() => checkLlamaPatch(project.rootDirectory)).toThrow('llama.rn+2.0.0.patch');
});
