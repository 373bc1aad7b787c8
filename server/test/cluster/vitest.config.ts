import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    name: 'cluster',
    dir: import.meta.dirname,
    include: ['*.cluster.ts'],
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 45_000, interval: 25 } },
  },
});
