import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,benchmark}/**/*.test.ts'],
    globalSetup: 'src/test/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    // Worker threads inherit this loader, so that they can run TypeScript too.
    execArgv: ['--import', 'tsx'],
  },
});
