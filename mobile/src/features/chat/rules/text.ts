// Prepares a message's text for drawing. What is stored, and what is copied, stays as typed.
import { find } from 'linkifyjs';

export type Span =
  { kind: 'plain' | 'mention'; text: string } | { kind: 'link'; text: string; href: string };

// No script stacks more than six marks on one letter.
const PILED_MARKS = /((?:\p{M}\p{Cf}*){6})[\p{M}\p{Cf}]+/gu;
const BLANK_LINES = /\n(?:[^\S\n]*\n){2,}/g;
// These reverse what follows, so a link could read as another address.
const DIRECTION_OVERRIDES = /[\u202d\u202e]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{1e900}-\u{1e95f}]/u;

/** Splits out the links, and the mentions of the reader. */
export function spansOf(typed: string, reader: string | null): Span[] {
  const text = tamed(typed);
  const spans: Span[] = [];
  let position = 0;

  for (const { start, end, href, value } of find(text, 'url', { defaultProtocol: 'https' })) {
    if (!/^https?:\/\//i.test(href)) continue;
    spans.push(...withMentions(text.slice(position, start), reader));
    // Android matches a scheme in lower case only, and keyboards capitalise a first word.
    spans.push({ kind: 'link', text: value, href: href.replace(/^\w+/, (s) => s.toLowerCase()) });
    position = end;
  }
  return [...spans, ...withMentions(text.slice(position), reader)];
}

function withMentions(text: string, reader: string | null): Span[] {
  return text
    .split(/(\B@\w+)/)
    .filter((part) => part !== '')
    .map((part) => ({
      kind: reader && part.toLowerCase() === `@${reader.toLowerCase()}` ? 'mention' : 'plain',
      text: part,
    }));
}

export function tamed(text: string): string {
  return text
    .replace(DIRECTION_OVERRIDES, '')
    .replace(PILED_MARKS, '$1')
    .replace(BLANK_LINES, '\n\n');
}

/** The first letter decides, as in Unicode's own rule for a paragraph. */
export function runsRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '');
}
