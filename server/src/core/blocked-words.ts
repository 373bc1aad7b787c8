// The operator's list of words and phrases that members may not use: whole words, in any case.
import { readFile } from 'node:fs/promises';
import { Refusal } from '@hereabouts/common';
import { StartupError } from './settings';

/** Throws `blocked_word` if one of the texts holds a listed word. */
export type RefuseBlockedWords = (...texts: (string | undefined)[]) => void;

// Finds the words in scripts that put no spaces between them, too.
const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

export async function loadBlockedWords(file: string | undefined): Promise<RefuseBlockedWords> {
  if (!file) return () => undefined;

  const lines = (await readList(file)).split(/[\r\n]+/);
  const entries = lines.filter((line) => !line.startsWith('#')).map(fold);
  const blocked = new Set(entries);
  const longest = entries.reduce((length, entry) => Math.max(length, entry.length), 0);

  function holdsBlockedWord(text = ''): boolean {
    // Every run of whole words that ends at the current one, and is short enough to be listed.
    let runs: string[] = [];
    for (const { segment } of segmenter.segment(fold(text))) {
      runs = [...runs, ''].map((run) => run + segment).filter((run) => run.length <= longest);
      if (runs.some((run) => blocked.has(run))) return true;
    }
    return false;
  }

  return (...texts) => {
    if (texts.some(holdsBlockedWord)) throw new Refusal('blocked_word');
  };
}

/** One spelling for text that reads the same, with a single space wherever words are parted. */
function fold(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replaceAll('İ', 'I')
    .toLowerCase()
    .toUpperCase() // After lower case, so that ẞ, ß and ss all end as SS.
    .replace(/[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}]+/gu, ' ')
    .trim();
}

async function readList(file: string): Promise<string> {
  const bytes = await readFile(file).catch(() => {
    throw new StartupError('BLOCKED_WORDS_FILE: cannot be read');
  });
  // Windows saves "Unicode" as UTF-16 behind a byte order mark.
  const mark = bytes.toString('hex', 0, 2);
  const encoding = { fffe: 'utf-16le', feff: 'utf-16be' }[mark] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new StartupError('BLOCKED_WORDS_FILE: must be saved as UTF-8 or UTF-16');
  }
}
