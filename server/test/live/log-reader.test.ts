import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLogReader } from '../../src/features/live/log-reader';

const commit = fc.record({
  by: fc.constantFrom('this process', 'this process', 'another', 'another, unheard'),
  ids: fc.uniqueArray(fc.nat(12), { minLength: 1, maxLength: 3 }),
  readBeforeSignal: fc.boolean(),
  readAfterSignal: fc.boolean(),
});

test('however commits and signals interleave, no change behind the cursor is missed or repeated', () =>
  fc.assert(
    fc.asyncProperty(fc.array(commit, { maxLength: 30 }), async (commits) => {
      const [stored, heard] = [new Map(), new Map()];
      const reader = createLogReader(0, async (cursor) =>
        [...stored.values()].filter(({ revision }) => revision > cursor),
      );

      async function read() {
        const { changed, posted } = await reader.next();
        for (const { id } of posted) expect(heard.has(id)).toBe(false);
        for (const { id, revision } of changed) expect(heard.get(id)).toBeLessThan(revision);
        for (const { id, revision } of [...changed, ...posted]) heard.set(id, revision);
        for (const { id, revision } of stored.values()) {
          if (revision <= reader.cursor()) expect(heard.get(id)).toBe(revision);
        }
      }

      let head = 0;
      for (const { by, ids, readBeforeSignal, readAfterSignal } of commits) {
        const rows = ids.map((id) => ({ id, revision: ++head, seq: stored.get(id)?.seq ?? head }));
        for (const row of rows) stored.set(row.id, row);
        if (readBeforeSignal) await read();
        if (by === 'another, unheard') continue;

        reader.note(by === 'this process' ? rows : undefined);
        if (!readAfterSignal) continue;
        await read();
        expect(reader.cursor()).toBe(head);
      }
    }),
    { seed: 9, numRuns: 300 },
  ));
