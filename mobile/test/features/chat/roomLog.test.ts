import fc from 'fast-check';
import { keepNewest, merge, withOwnVote } from '../../../src/features/chat/sync/roomLog';
import { aMessage } from '../../support/messages';

const SEEDED = { seed: 4, numRuns: 200 };
const EMPTY = { messages: [], cursor: 0, floor: null };

/** A room's life, as every version of every message, each with the reader's vote at that time. */
const history = fc
  .array(
    fc.record({ target: fc.option(fc.nat(), { freq: 3 }), myVote: fc.constantFrom(1, -1, 0) }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map((events) => {
    const seqs = [];
    return events.map(({ target, myVote }, index) => {
      const revision = index + 1;
      const isPost = target === null || seqs.length === 0;
      if (isPost) seqs.push(revision);
      const seq = isPost ? revision : seqs[target % seqs.length];
      return aMessage({ seq, revision, likeCount: revision, myVote });
    });
  });

/** What a phone may get of it: any versions, in any order, with repeats, most without the vote. */
const deliveries = history.chain((versions) =>
  fc
    .array(fc.tuple(fc.constantFrom(...versions), fc.boolean()), { maxLength: 60, size: 'max' })
    .map((picks) =>
      picks.map(([{ myVote, ...broadcast }, own]) => (own ? { ...broadcast, myVote } : broadcast)),
    ),
);

const oneByOne = (log, messages) => messages.reduce((sum, message) => merge(sum, [message]), log);
const newest = (versions) => [...versions].sort((a, b) => a.revision - b.revision).at(-1);

test('whatever arrives, each message in the window is there once, in order, at its newest', () => {
  fc.assert(
    fc.property(deliveries, fc.option(fc.integer({ min: 1, max: 20 })), (arrived, floor) => {
      const seqs = [...new Set(arrived.map(({ seq }) => seq))]
        .filter((seq) => seq >= floor)
        .sort((a, b) => a - b);
      const expected = seqs.map((seq) => {
        const versions = arrived.filter((message) => message.seq === seq);
        return [
          seq,
          newest(versions).likeCount,
          newest(versions.filter((one) => 'myVote' in one))?.myVote,
        ];
      });
      const { messages, cursor } = oneByOne({ ...EMPTY, floor }, arrived);
      expect(messages.map(({ seq, likeCount, myVote }) => [seq, likeCount, myVote])).toEqual(
        expected,
      );
      expect(cursor).toBe(0);
    }),
    SEEDED,
  );
});

test('order and batching make no difference, and a repeat changes nothing at all', () => {
  fc.assert(
    fc.property(deliveries, (arrived) => {
      const log = merge(EMPTY, arrived);
      expect(oneByOne(EMPTY, [...arrived].reverse())).toEqual(log);
      expect(merge(log, arrived)).toBe(log);
    }),
    SEEDED,
  );
});

test('a change leaves the earlier log alone, and shares every other message with it', () => {
  fc.assert(
    fc.property(history, (versions) => {
      const change = versions.at(-1);
      const before = merge(EMPTY, versions.slice(0, -1));
      const copy = JSON.stringify(before);
      const fresh = merge(before, [change]).messages.filter(
        (one) => !before.messages.includes(one),
      );
      expect(fresh.map(({ id }) => id)).toEqual([change.id]);
      expect(JSON.stringify(before)).toBe(copy);
    }),
    SEEDED,
  );
});

test('a trimmed window takes nothing back in from beyond its edges', () => {
  const all = [1, 2, 3, 4, 5].map((seq) => aMessage({ seq }));
  const middle = { ...keepNewest(merge(EMPTY, all.slice(0, 3)), 2), ceiling: 3 };
  expect(merge(middle, all)).toMatchObject({ floor: 2, ceiling: 3, messages: all.slice(1, 3) });
});

test('of two devices that vote at once, the later vote stands', () => {
  const message = aMessage();
  const log = withOwnVote(merge(EMPTY, [message]), {
    messageId: message.id,
    value: -1,
    revision: 3,
  });
  expect(merge(log, [{ ...message, revision: 2, myVote: 1 }]).messages[0].myVote).toBe(-1);
});
