import committedCatalog from '../../app/assets/licences.json';
import {getLicenceNotice} from '../../app/domain/licences';
import {dependencies} from '../../package.json';
import {buildLicenceCatalog} from './licenceCatalog';

test('licences.json is what `npm run licences` writes for the installed packages', () => {
  expect(committedCatalog).toEqual(buildLicenceCatalog());
});

test('has a licence text for every direct dependency', () => {
  const namesWithoutText = Object.keys(dependencies).filter(
    name => getLicenceNotice(name).paragraphs.length === 0,
  );

  expect(namesWithoutText).toEqual([]);
});

test.each([
  ['llama.cpp', 'The ggml authors'],
  ['SQLite', 'May you do good and not evil.'],
  ['Inter', 'SIL Open Font License'],
  ['JetBrains Mono', 'SIL Open Font License'],
  ['Material Design Icons', 'Apache License'],
  ['Hermes', 'Copyright (c) Meta Platforms'],
  ['Boost', 'Boost Software License'],
  ['glog', 'Neither the name of Google Inc.'],
  ['OkHttp', 'Apache License'],
])('has the notice of %s', (name, expectedText) => {
  expect(getLicenceNotice(name).paragraphs.join(' ')).toContain(expectedText);
});

test('omits development dependencies', () => {
  expect(() => getLicenceNotice('eslint')).toThrow('no package named "eslint"');
});
