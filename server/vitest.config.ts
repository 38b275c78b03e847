import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/curl/**', 'test/faults/**'],
    globalSetup: 'test/support/global-setup.ts',
    maxWorkers: '100%',
    isolate: false,
    setupFiles: 'test/support/reset-modules.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
});
