import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'vitest.config.mts'];

/** Imports run one way: dev, test, bench → app, server → contract → rules. */
function mayNotImport(workspace, others, { patterns = [], paths = [] } = {}) {
  const names = [...others, 'dev', 'test', 'bench'].join('|');
  const upward = { regex: `^(@parlark/(${names})(/|$)|(\\.\\./)+(${names})/)`, message: 'Imports run one way.' };
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [upward, ...patterns], paths }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/', '{app,dev}/{ios,android}/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'max-lines-per-function': ['error', { max: 100, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Services are closures, whose methods never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { files: ['{app/src,dev/app}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    // The types allow these, and the browser tests pass with them, but a phone's engine has none.
    files: ['{app,rules}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'location', 'localStorage', 'indexedDB', 'crypto'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
          message: 'Hermes lacks this part of Intl.',
        },
      ],
    },
  },
  mayNotImport('rules', ['contract', 'server', 'app'], {
    patterns: [{ regex: '^[^.]', message: 'The rules are pure, and import only each other.' }],
  }),
  {
    files: ['rules/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  mayNotImport('contract', ['server', 'app']),
  mayNotImport('server', ['app']),
  mayNotImport('app', ['server'], {
    patterns: [
      { regex: '^(@parlark/contract|zod)', allowTypeImports: true, message: 'Schemas would add 100 kB to the app.' },
    ],
    paths: [
      { name: 'react-native', importNames: ['Alert'], message: 'It shows nothing in a browser; use askToConfirm.' },
      {
        name: 'react-native-paper',
        importNames: ['Appbar', 'Checkbox', 'Chip', 'List', 'Searchbar'],
        message: 'It draws with an icon font that the app does not ship; see components/common.',
      },
    ],
  }),
);
