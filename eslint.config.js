const {readdirSync} = require('node:fs');
const js = require('@eslint/js');
const {defineConfig} = require('eslint/config');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

// Imports point one way: app → features → entities → shared → contract.
const layerZones = [
  {target: './src/features', from: './src/app'},
  {target: './src/entities', from: ['./src/app', './src/features']},
  {
    target: ['./src/shared', './src/platform'],
    from: ['./src/app', './src/features', './src/entities'],
  },
  {
    target: ['./src/app', './src/features', './src/entities', './src/shared'],
    from: './src/platform',
    message: 'Only an entry point imports an adapter.',
  },
  {target: ['./contract', './server'], from: './src'},
  {target: ['./contract', './src'], from: './server'},
  {
    target: ['./index.js', './src', './contract', './server'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'Nothing that ships imports development code.',
  },
  ...readdirSync(`${__dirname}/src/features`).map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Features share code through entities.',
  })),
];

const NOT_IN_HERMES = 'Jest and Chromium have this, but a phone does not.';

const hermesRules = {
  'import-x/no-nodejs-modules': 'error',
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'crypto',
      'document',
      'localStorage',
      'navigator',
      'sessionStorage',
      'structuredClone',
      'window',
    ].map(name => ({name, message: NOT_IN_HERMES})),
    {name: 'URL', message: "The phone's URL has no setters and no ws:// host."},
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'DisplayNames',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
    ].map(property => ({object: 'Intl', property, message: NOT_IN_HERMES})),
    {property: 'formatToParts', message: NOT_IN_HERMES},
    {property: 'toSorted', message: NOT_IN_HERMES},
  ],
};

module.exports = defineConfig(
  {ignores: ['android', 'ios', 'build', 'coverage', 'vendor']},
  js.configs.recommended,
  {
    plugins: {'import-x': importX},
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {
    files: ['server/src/tracking/page/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended]},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    ignores: TESTS,
    rules: {'import-x/no-restricted-paths': ['error', {zones: layerZones}]},
  },
  {
    files: ['{src,dev/preview}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.js', '{src,contract}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: hermesRules,
  },
);
