import { expect, test } from 'vitest';
import { createLog } from '../../src/core/logging';

test('a failure is logged by kind, code and place, without what it quotes', () => {
  const lines: string[] = [];
  const failure = Object.assign(new TypeError('ana@example.org wrote\n    at u33d9k'), {
    code: '23505',
    detail: 'Key (geohash)=(u33d9k) already exists.',
  });
  createLog({ write: (line) => void lines.push(line) }).error({ failure }, 'A call failed');

  expect(JSON.parse(lines[0]).failure).toMatchObject({ kind: 'TypeError', code: '23505' });
  expect(lines[0]).toContain('logging.test.ts');
  expect(lines[0]).not.toMatch(/ana@|u33d9k/);
});
