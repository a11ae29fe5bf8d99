const MISSING_IN_HERMES = 'Hermes and React Native do not provide this.';

function banGlobals(names, message) {
  return names.map(name => ({name, message}));
}

function banProperties(object, properties) {
  return properties.map(property => ({object, property, message: MISSING_IN_HERMES}));
}

/** Rules for code that ships in the phone bundle. */
const phoneRules = {
  'no-console': 'error',
  'no-restricted-globals': [
    'error',
    ...banGlobals(['crypto', 'structuredClone', 'TextDecoder', 'Buffer'], MISSING_IN_HERMES),
    ...banGlobals(['window', 'document', 'navigator', 'localStorage'], 'The app has no DOM.'),
    ...banGlobals(['fetch', 'XMLHttpRequest', 'WebSocket'], 'Use app/services/network.'),
  ],
  'no-restricted-properties': [
    'error',
    ...banProperties('Intl', ['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat']),
    ...banProperties('Object', ['groupBy']),
    ...banProperties('AbortSignal', ['timeout', 'any']),
    ...banProperties('signal', ['reason']),
    {property: 'toSorted', message: MISSING_IN_HERMES},
    {property: 'throwIfAborted', message: MISSING_IN_HERMES},
    {object: 'Alert', message: 'Use a dialog route: Alert differs between the platforms.'},
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
      message: 'Use a colour from app/theme/colors.ts.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'The app has no browser-specific code.',
    },
    {
      selector:
        "JSXOpeningElement[name.name='Pressable']:not(:has(JSXAttribute[name.name=/^(role|accessibilityRole|accessible)$/]))",
      message: 'A Pressable needs a role, or accessible={false}.',
    },
  ],
};

module.exports = {phoneRules};
