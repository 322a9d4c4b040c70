import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];

// A layer may import only the layers after it.
const LAYERS = ['app', 'screens', 'components', 'hooks', 'stores', 'database', 'services', 'domain'];
const featureNames = readdirSync('src/screens', { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);
const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(higherLayer => `src/${higherLayer}`),
  })),
  ...featureNames.map(name => ({ target: `src/screens/${name}`, from: 'src/screens', except: [name, 'routes.ts'] })),
  { target: LAYERS.map(layer => `src/${layer}`), from: 'src/adapters' },
  { target: 'src/adapters', from: 'src', except: ['adapters', 'services', 'domain'] },
  { target: 'src/theme', from: 'src', except: ['theme'] },
  { target: 'src/domain', from: 'src/theme' },
  { target: 'src', from: ['dev', 'test', 'server', 'scripts'] },
  { target: 'server', from: 'src', except: ['domain'] },
];

const hermesMessage = 'Hermes does not implement it.';
const unbundleableRoots = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  message: 'Metro does not tree-shake. Import by path.',
  allowTypeImports: true,
}));

export default defineConfig(
  { ignores: ['generated', 'android', 'ios', 'vendor', 'coverage', 'test-results', '**/build'] },
  js.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.tools.json'] } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-raw-text': ['error', { skip: ['ChineseText', 'SvgText', 'Animated.Text'] }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: unbundleableRoots }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal'].map(name => ({ name, message: hermesMessage })),
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: "React Native's version misparses hosts. Import it from whatwg-url-minimum.",
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        ...['DisplayNames', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'PluralRules'].map(property => ({
          object: 'Intl',
          property,
          message: hermesMessage,
        })),
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', 'mobx', 'kysely'] },
  },
  { files: ['**/*.test.{ts,tsx}'], extends: [jest.configs['flat/recommended']] },
);
