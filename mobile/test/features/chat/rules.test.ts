import { createFollower } from '../../../src/features/chat/rules/follower';
import { rowsOf } from '../../../src/features/chat/rules/rows';
import { runsRightToLeft, spansOf, tamed } from '../../../src/features/chat/rules/text';
import { aMessage } from '../../support/messages';

const found = (kind: string, text: string) =>
  spansOf(text, 'river_fox')
    .filter((span) => span.kind === kind)
    .map((span) => span.href ?? span.text);

test.each([
  [
    'See https://example.org/a_(b), or (example.com).',
    ['https://example.org/a_(b)', 'https://example.com'],
  ],
  ['Http://example.org/Path', ['http://example.org/Path']],
  ['javascript:alert(1) ftp://example.org file:///etc/hosts hereabouts://auth ana@example.org', []],
])('the links in %s', (text, links) => {
  expect(found('link', text)).toEqual(links);
  expect(
    spansOf(text, null)
      .map((span) => span.text)
      .join(''),
  ).toBe(text);
});

test('only the whole name of the reader is a mention, in any case', () => {
  expect(found('mention', '@River_Fox, @river_foxes @marta_k me@river_fox (@river_fox)')).toEqual([
    '@River_Fox',
    '@river_fox',
  ]);
});

test('piles of accents and blank lines are cut down, and real writing is left alone', () => {
  expect(tamed(`a${'\u0301\u200d'.repeat(200)}`).length).toBeLessThan(15);
  expect(tamed(`up${'\n '.repeat(300)}\ndown`)).toBe('up\n\ndown');
  expect(tamed('\u202egro.elpmaxe')).toBe('gro.elpmaxe');
  for (const text of ['Tiếng Việt'.normalize('NFD'), 'ကြောင့်', 'བསྒྲུབས', '👩‍❤️‍👨 1️⃣', 'one\n\ntwo'])
    expect(tamed(text)).toBe(text);
});

test('the first letter gives the direction', () => {
  expect(['12 صباح ok', '😀 שלום', 'ok صباح', '123'].map(runsRightToLeft)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('each local day gets a heading, but not one that may go on in an older page', () => {
  const messages = ['01T23:58', '01T23:59', '02T00:01', '02T09:00'].map((time, index) =>
    aMessage({ seq: index + 5, createdAt: new Date(`2027-03-${time}`).toISOString() }),
  );
  const kinds = (floor) =>
    rowsOf({ messages, cursor: 8, floor }, [])
      .map(({ kind }) => kind[0])
      .join('');
  expect([kinds(null), kinds(5)]).toEqual(['dmmdmm', 'mmdmm']);
});

test('a failed message stays where it failed, and one on its way goes last', () => {
  const messages = [5, 6, 7].map((seq) => aMessage({ seq, id: `${seq}` }));
  const failed = (clientId, failedAfter) => ({ clientId, failure: 'rate_limited', failedAfter });
  const outbox = [
    { clientId: 'retried', failure: null },
    ...[failed('first', 5), failed('second', 5), failed('latest', 7), failed('ancient', 2)],
  ];

  const keys = rowsOf({ messages, cursor: 7, floor: 5 }, outbox).map(({ key }) => key);
  expect(keys).toEqual(['5', 'first', 'second', '6', '7', 'latest', 'retried', 'ancient']);
});

test.each([
  ['lets go when the reader scrolls up', { y: 600, window: 300, content: 1000 }, false],
  [
    'holds when the keyboard closes as a message arrives',
    { y: 400, window: 600, content: 1090 },
    true,
  ],
  ['holds when the keyboard opens', { y: 700, window: 100, content: 1000 }, true],
  ['holds when old rows are trimmed', { y: 100, window: 300, content: 500 }, true],
])('following %s', (_when, change, following) => {
  const onChange = jest.fn();
  const { onScroll } = createFollower(onChange).listProps;
  for (const { y, window, content } of [{ y: 700, window: 300, content: 1000 }, change]) {
    onScroll({
      nativeEvent: {
        contentOffset: { y },
        layoutMeasurement: { height: window },
        contentSize: { height: content },
      },
    });
  }
  expect(onChange).toHaveBeenLastCalledWith(following);
});
