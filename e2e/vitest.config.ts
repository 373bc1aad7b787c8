import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'faults',
    include: ['faults/*.test.ts'],
    testTimeout: 300_000,
    expect: { poll: { timeout: 60_000, interval: 50 } },
  },
});
