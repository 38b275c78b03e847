import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    globalSetup: 'test/faults/support/global-setup.ts',
    // The tests mostly wait for real timeouts, so three files fit on two cores.
    maxWorkers: 3,
    testTimeout: 300_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 120_000, interval: 100 } },
  },
});
