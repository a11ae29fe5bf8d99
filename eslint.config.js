const js = require('@eslint/js');
const jestPlugin = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');
const {layerConfigs} = require('./scripts/eslint/layers');
const {phoneRules} = require('./scripts/eslint/phoneRules');

const TEST_FILES = ['**/*.test.*', '**/*.spec.*'];

module.exports = defineConfig(
  {ignores: ['android', 'ios', 'build', 'vendor']},
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: globals.node, parserOptions: {ecmaFeatures: {jsx: true}}},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    plugins: {react, 'react-hooks': reactHooks},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react/jsx-key': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    files: ['App.tsx', 'app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {parserOptions: {project: './tsconfig.json', tsconfigRootDir: __dirname}},
    rules: {
      ...phoneRules,
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafePromises: [
            {from: 'package', package: '@reduxjs/toolkit', name: 'AsyncThunkPromise'},
          ],
        },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  layerConfigs,
  {
    files: ['**/*.test.{js,ts,tsx}', 'test/*.js'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'fc.assert']}]},
  },
);
