import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import typescript from 'typescript-eslint';

const MOBILE = 'apps/mobile/**';
const TESTS = ['**/*.test.*', '**/*.spec.*', '**/testing/**', 'e2e/**', 'bench/**'];

const forbidImports = (files, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'test-results']),
  {
    ignores: [MOBILE],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: [`${MOBILE}/*.{js,ts,tsx}`],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile' } } },
  },
  { files: ['**/*.{ts,tsx}'], ignores: TESTS, rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } } },
  forbidImports(['packages/core/src/**'], ['@menu-calories/*']),
  forbidImports(['apps/mobile/src/**'], ['@menu-calories/food', '@menu-calories/api']),
);
