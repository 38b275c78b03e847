import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: '100%',
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 45_000, interval: 50 } },
    projects: [
      { extends: true, test: { name: 'default', include: ['test/*.test.ts'] } },
      { extends: true, test: { name: 'peers', include: ['test/peers/*.test.ts'] } },
    ],
  },
});
