import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'src/test/**'];

function restrictImports(files, directories) {
  const group = directories.map(directory => `**/${directory}/*`);
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores(['dist', 'media', '.cache']),
  eslint.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  { files: TEST_FILES, extends: [typescript.configs.disableTypeChecked] },
  // Imports run one way: web, jobs and cli, then modules, then models.
  restrictImports(['src/**'], ['dev', 'benchmark', 'test']),
  restrictImports(
    ['src/modules/**', 'src/integrations/**'],
    ['dev', 'benchmark', 'test', 'web', 'jobs', 'cli'],
  ),
  restrictImports(
    ['src/models/**'],
    ['dev', 'benchmark', 'test', 'web', 'jobs', 'cli', 'http', 'modules'],
  ),
);
