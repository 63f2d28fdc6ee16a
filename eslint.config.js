const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** A directory may import from its own layer and from the layers below it. */
const LAYERS = [
  ['index.ts'],
  ['App.tsx', 'adapters'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'store', 'widgets'],
  ['services'],
  ['database', 'domain'],
  ['types', 'constants', 'utils'],
];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index).flat(), 'dev', 'test'].map((path) =>
      // Route parameter types are shared by everything that navigates.
      path === 'navigation' ? 'navigation/stacks' : path,
    ),
  })),
  { target: 'domain', from: 'database' },
  { target: 'App.tsx', from: 'adapters' },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';

const MISSING_METHODS = ['toSorted', 'toBase64', 'fromBase64', 'toHex', 'formatRange'];
const MISSING_STATIC_MEMBERS = [
  ['Object', 'groupBy'],
  ['Map', 'groupBy'],
  ['Array', 'fromAsync'],
  ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter', 'Locale', 'DisplayNames'].map(
    (name) => ['Intl', name],
  ),
];

const SHIPPED_SYNTAX_BANS = [
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
      ':not([object.callee.object.name="Object"])' +
      '[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'Shipped code does not branch on the preview. Hand a dependency in from dev/.',
  },
];

const CLOCK_BAN = {
  selector:
    'CallExpression[callee.object.name="Date"][callee.property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'Take the time as a parameter or from services.clock.',
};

const COLOR_BAN = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Use a color from the theme.',
};

module.exports = defineConfig(
  globalIgnores(['dist', 'ios', 'android', 'screenshots', 'coverage', '**/.expo', 'dev/public']),
  expoConfig,
  {
    rules: {
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js', 'dev/**', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['dev/**', 'test/**', 'app.config.ts'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_STATIC_MEMBERS.map(([object, property]) => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', ...SHIPPED_SYNTAX_BANS],
    },
  },
  {
    files: ['{screens,components}/**'],
    rules: { 'no-restricted-syntax': ['error', ...SHIPPED_SYNTAX_BANS, CLOCK_BAN, COLOR_BAN] },
  },
  {
    files: ['{domain,database,services}/**'],
    rules: {
      'no-restricted-syntax': ['error', ...SHIPPED_SYNTAX_BANS, CLOCK_BAN],
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*'] }],
    },
  },
);
