import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'src/test/**'];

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
  { files: ['*.cjs'], languageOptions: { sourceType: 'commonjs' } },
  { files: ['public/**/*.js'], languageOptions: { globals: globals.browser } },
  // dependency-cruiser checks the imports between directories.
  {
    files: ['src/**'],
    ignores: [
      ...TEST_FILES,
      'src/database/**',
      '**/{queries,*-queries}.ts',
      '**/queries/**',
    ],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'sql-template-tag',
              allowTypeImports: true,
              message:
                'Use a model, or put the SQL in queries.ts or *-queries.ts.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/modules/restaurant-changes/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/summaries/*'],
              importNames: ['refreshRestaurantSummaries'],
              message: 'Use changeRestaurants, which locks first.',
            },
          ],
        },
      ],
    },
  },
);
