const NATIVE_LIBRARIES = {
  group: [
    'llama.rn',
    '@op-engineering/op-sqlite',
    '@dr.pogodin/react-native-fs',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
  ],
  message: 'Only app/native imports device libraries. Use Services.',
};
const HTTP_LIBRARIES = {
  group: ['axios'],
  message: 'Only app/services/network imports axios.',
};
const UI_LIBRARIES = {
  regex: '^(react|@react-|@reduxjs)',
  message: 'This layer is independent of React and Redux.',
};

function banDirectories(...directoryNames) {
  return {
    regex: `^(\\.\\./)+(${directoryNames.join('|')})(/|$)`,
    message: 'Imports point one way: screens → redux → services and database → domain.',
  };
}

const TOOLING = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|scripts|benchmarks)/|^node:',
  message: 'The app does not import development tooling.',
};
const ADAPTERS = {
  regex: '^(\\.\\.?/)+(app/)?native/',
  message: 'Only index.js imports app/native.',
};
const UI_LAYERS = banDirectories('screens', 'components', 'navigation', 'hooks', 'theme');
const EVERYWHERE = [TOOLING, ADAPTERS, NATIVE_LIBRARIES];
const BELOW_REDUX = [...EVERYWHERE, UI_LIBRARIES, UI_LAYERS, banDirectories('redux', 'i18n')];

function restrictImports(files, patterns) {
  return {files, ignores: ['**/*.test.*'], rules: {'no-restricted-imports': ['error', {patterns}]}};
}

/** A later entry replaces the patterns of an earlier one for the files that both match. */
const layerConfigs = [
  restrictImports(['App.tsx', 'app/**'], [...EVERYWHERE, HTTP_LIBRARIES]),
  restrictImports(
    ['app/{components,hooks,theme,i18n}/**'],
    [...EVERYWHERE, HTTP_LIBRARIES, banDirectories('screens')],
  ),
  restrictImports(['app/redux/**'], [...EVERYWHERE, HTTP_LIBRARIES, UI_LAYERS]),
  restrictImports(['app/{services,database}/**'], [...BELOW_REDUX, HTTP_LIBRARIES]),
  restrictImports(['app/services/network/**'], BELOW_REDUX),
  restrictImports(
    ['app/domain/**'],
    [...BELOW_REDUX, HTTP_LIBRARIES, banDirectories('services', 'database')],
  ),
  restrictImports(['app/native/**'], [TOOLING, HTTP_LIBRARIES, UI_LAYERS, banDirectories('redux')]),
];

module.exports = {layerConfigs};
