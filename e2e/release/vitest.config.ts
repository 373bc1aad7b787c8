import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    name: 'release',
    root: import.meta.dirname,
    include: ['*.release.ts'],
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 900_000,
    hookTimeout: 900_000,
  },
});
