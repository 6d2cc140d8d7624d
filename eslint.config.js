import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = [
  'test/**',
  '**/*.test.{ts,tsx}',
  '**/__tests__/**',
  '{packages,apps}/*/test/**',
];
const APP_FILES = ['{apps,dev}/mobile/**/*.{js,ts,tsx}', 'bench/baseline-app/**/*.{js,ts,tsx}'];
const TEXT_PROPS = [
  'label',
  'title',
  'subtitle',
  'message',
  'hint',
  'error',
  'placeholder',
  'confirmLabel',
  'accessibilityLabel',
  'accessibilityHint',
  'aria-label',
  'alt',
];

/** Imports point one way: rules <- contract <- apps <- dev, test and bench. */
function forbidImports(directory, workspaces) {
  const group = [
    ...workspaces.flatMap((name) => [
      `@ponleu/${name}`,
      `**/apps/${name}/**`,
      `../**/${name}/src/**`,
    ]),
    ...['dev', 'test', 'bench', 'mobile'].map((name) => `../**/${name}/**`),
  ];
  return {
    files: [`${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '.data', 'test-results']),
  js.configs.recommended,
  {
    files: APP_FILES,
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.app.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  // A test fixture that uses no other fixture must take an empty pattern.
  {
    files: TEST_FILES,
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['{apps,packages}/**'],
    ignores: ['apps/server/src/{main,admin}/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['apps/mobile/{app,components}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: TEXT_PROPS } },
      ],
    },
  },
  forbidImports('packages/rules', ['contract', 'server', 'mobile']),
  forbidImports('packages/contract', ['server', 'mobile']),
  forbidImports('apps/server', ['mobile']),
  forbidImports('apps/mobile', ['server']),
);
