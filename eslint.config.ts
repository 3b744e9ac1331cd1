import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const appFiles = ['app/**/*.{ts,tsx}', 'dev/index*.ts', 'dev/device/**/*.{ts,tsx}'];
const untypedFiles = ['**/*.test.{ts,tsx}', '**/*.config.{ts,js}', 'e2e/**', 'app/test/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/*.generated.ts']),
  javascript.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // zod's documented way to leave a transform is `return z.NEVER`.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: appFiles,
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { project: './app/tsconfig.json' } },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: untypedFiles,
    extends: [typescript.configs.disableTypeChecked],
    rules: { 'max-lines': ['error', 500], '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
);
