import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'playwright.config.ts'];

/** The layers that each layer may import, besides itself. */
const layers = {
  domain: [],
  ports: ['domain'],
  catalogue: ['domain'],
  ui: [],
  device: ['domain', 'ports'],
  data: ['domain', 'ports', 'catalogue'],
  actions: ['domain', 'ports', 'catalogue', 'data'],
  features: ['domain', 'ports', 'catalogue', 'data', 'actions', 'ui'],
  app: ['domain', 'ports', 'data', 'actions', 'ui', 'features'],
};

const zones = Object.entries(layers).flatMap(([layer, allowed]) => [
  {
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((name) => `./${name}`),
  },
  { target: `./src/${layer}`, from: ['./dev', './test', './scripts', './bench'] },
]);

const offline = 'The app makes no network calls.';
const notInHermes = 'Hermes does not have this.';
const missingIntl =
  'PluralRules RelativeTimeFormat ListFormat Locale DisplayNames Segmenter DurationFormat';

const wholeLibraries = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one module you need: Metro bundles everything that an index names.',
}));

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', '.output', 'test-results', 'playwright-report']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict, reactHooks.configs.flat.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: offline,
        })),
        ...['crypto', 'Temporal', 'Worker'].map((name) => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromAsync', 'fromBase64', 'formatToParts'].map((property) => ({
          property,
          message: notInHermes,
        })),
        ...missingIntl
          .split(' ')
          .map((property) => ({ object: 'Intl', property, message: notInHermes })),
      ],
      'no-restricted-imports': ['error', { paths: wholeLibraries }],
    },
  },
  {
    files: ['src/{domain,ports,catalogue,data,actions}/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: wholeLibraries,
          patterns: [{ regex: '^(@?react|zustand)', message: 'This layer runs without React.' }],
        },
      ],
    },
  },
);
