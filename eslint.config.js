const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const listDirectories = (...names) => names.map((name) => `./src/${name}`);

const LOGIC = listDirectories('grid', 'music', 'sequencer', 'session', 'time');
const SERVICES = listDirectories('audio', 'export', 'runtime', 'state', 'storage');
const UI = ['./app', ...listDirectories('components', 'theme')];
const TEST_FILES = ['**/*.test.ts'];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const SINGLE_TOUCH_IMPORTS = ['react-native', 'react-native-gesture-handler'].map((name) => ({
  name,
  importNames: ['Button', 'PanResponder', 'Pressable', 'RectButton', 'Switch', 'TouchableOpacity'],
  message: 'It fails while other fingers hold notes. Use src/components/controls.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/dist-*', '**/.expo', 'ios', 'test-results', 'expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.ts', '{app,src,modules,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: LOGIC, from: [...SERVICES, ...UI, './modules'] },
            { target: SERVICES, from: UI },
            { target: ['./index.ts', './app', './src'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: SINGLE_TOUCH_IMPORTS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: LOGIC.map((directory) => `${directory.slice(2)}/**/*.ts`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|redux)', message: 'Logic is plain TypeScript.' }] },
      ],
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
    },
  },
]);
