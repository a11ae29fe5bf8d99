import {assertNoTooling} from './releaseBundle';

test('accepts app and library modules, also when an ancestor directory is named dev', () => {
  const sourcePaths = [
    '__prelude__',
    '/dev/passiar/app/domain/model.ts',
    '/dev/passiar/node_modules/zod/index.js',
  ];

  expect(() => assertNoTooling('/dev/passiar', sourcePaths)).not.toThrow();
});

test.each([
  'dev/main.tsx',
  'test/fakes/fakeEngine.ts',
  'app/domain/model.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('fails when the bundle contains %s', path => {
  expect(() => assertNoTooling('/passiar', [`/passiar/${path}`])).toThrow(path);
});
