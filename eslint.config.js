const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}', 'server/tests/**'];
// A layer imports only the layers after it, and the shared directories.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'domain'];
const SHARED_DIRECTORIES = ['content', 'constants', 'types', 'utils'];
const APP_DIRECTORIES = [...LAYERS, ...SHARED_DIRECTORIES, 'modules', 'widgets'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: SHARED_DIRECTORIES, from: LAYERS },
  { target: [...APP_DIRECTORIES, 'index.ts', 'contract'], from: ['dev', 'server', 'tests'] },
  { target: ['server', 'contract'], from: [...APP_DIRECTORIES, 'dev', 'tests'] },
];

const restrictedImports = [
  {
    name: 'date-fns',
    allowTypeImports: true,
    message: 'Import each function by its own path, such as date-fns/format.',
  },
  { name: '@expo/vector-icons', message: 'Use components/ui/Icon.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal', 'Text', 'TextInput'],
    allowTypeImports: true,
    message: 'Use Sheet, AppText or TextField from components/ui.',
  },
  {
    name: 'expo-file-system',
    allowImportNames: ['Directory', 'File', 'FileHandle', 'FileMode', 'Paths'],
    message: 'The legacy functions type-check but throw when called.',
  },
];

const restrictedSyntax = [
  {
    selector:
      ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator='&&']",
    message: 'Use a ternary: on a phone, a 0 or an empty string outside a Text is an error.',
  },
  {
    selector:
      ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$|Heading$/]) > JSXText[value=/\\S/]',
    message: 'On a phone, text outside a Text is an error. Use AppText.',
  },
  { selector: "Identifier[name='__DEV__']", message: 'Development code belongs in dev/.' },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Browser code belongs in dev/.',
  },
  {
    selector: "Property[key.name='fontWeight']",
    message: 'Each weight is a separate font file. Set fontFamily from FONTS.',
  },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat|Segmenter|DisplayNames)$/]",
    message: 'Hermes does not implement this Intl API.',
  },
  {
    selector: 'MemberExpression[property.name=/^(formatToParts|toSorted)$/]',
    message: 'Hermes does not implement this method on every platform.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', '**/test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: __dirname } } },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: ['components/ui/{AppText,Sheet,TextField}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedImports, patterns: [{ regex: '^@?(react|expo|zustand)' }] },
      ],
    },
  },
  {
    files: ['contract/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(?!zod$|\\./)' }] }] },
  },
]);
