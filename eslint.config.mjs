import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['src/**/*.test.{ts,tsx}', 'src/test/**'];

const adapterImports = {
  regex: '/services/native(/|$)',
  message: 'Only index.js imports the native adapters. Call useServices().',
};
const testImports = {
  regex: '^\\.\\.?/(.*/)?test/',
  message: 'Only tests import from src/test/.',
};

const COLOR_PATTERN = String.raw`/(^|[\s(,:])#[\da-f]{3,8}\b|\b(rgb|hsl|hwb)a?\(/i`;
const colorLiteralRestrictions = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  // A CSS color keyword in a style sheet.
  `:matches(CallExpression[callee.name='createThemedStyles'], CallExpression[callee.object.name='StyleSheet'], JSXAttribute[name.name='style']) Property[key.name=/[cC]olor$/] > Literal[value!='transparent']`,
].map(selector => ({
  selector,
  message:
    'Define colors in src/theme. Read them with createThemedStyles() or useTheme().',
}));

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores([
    '.cache/',
    'android/',
    'ios/',
    'server/',
    'vendor/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/api/schema.generated.ts',
  ]),
  js.configs.recommended,
  {
    files: ['*.config.js', '.prettierrc.js', '.dependency-cruiser.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves images through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|webp)$'] },
      ],
    },
  },
  { files: ['*.config.*'], extends: [typescript.configs.disableTypeChecked] },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process'],
      ...restrictImports(adapterImports, testImports),
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: { 'no-restricted-syntax': ['error', ...colorLiteralRestrictions] },
  },
  { files: TEST_FILES, rules: { 'no-restricted-imports': 'off' } },
  {
    // Playwright requires a fixture's first parameter to be an object pattern.
    files: ['e2e/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    // Mocks, matchers and parsed responses are untyped.
    files: [...TEST_FILES, 'e2e/**/*.spec.ts'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
