import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['test/**/*.test.ts'],
    // Each file starts a server of its own, and loading the libraries anew would double the time.
    isolate: false,
    restoreMocks: true,
    // These only end a test that hangs. On a loaded machine a healthy one can take 20 s.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
  },
});
