const MISSING_PROPERTIES: [object, string[]][] = [
  [globalThis, ['crypto', 'structuredClone', 'TextDecoder']],
  [Intl, ['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
];

/** Restricts the test file's globals to what Hermes and React Native provide. */
export function installPhoneGlobals(): void {
  for (const [target, names] of MISSING_PROPERTIES) {
    names.forEach(name => Reflect.deleteProperty(target, name));
  }
  // Without this, react-native-get-random-values assumes a remote debugger.
  Object.assign(globalThis, {nativeCallSyncHook: jest.fn()});
  // React Native's own fetch, XMLHttpRequest, URL and AbortController.
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
}
