import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The default is one on two cores, and on many more than PostgreSQL has connections for.
  test: { projects: ['*/vitest.config.ts'], maxWorkers: 3 },
});
