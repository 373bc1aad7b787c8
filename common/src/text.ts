// The rules for text that members type, applied alike by the app and the server.
import { z } from 'zod';
import type { ErrorCode } from './errors';

// Controls other than tab and line feed, and halves of a surrogate pair.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/u;
// Anything but spaces, format characters, bare accents, and the blank Hangul and Braille signs.
const VISIBLE = /[^\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** The length that limits apply to: code points, once the text is tidied as it will be stored. */
export function textLength(text: string): number {
  return Array.from(tidy(text)).length;
}

export function hasVisibleText(text: string): boolean {
  return VISIBLE.test(text);
}

/** Trimmed text of at most `maxLength` code points. It may be empty. */
export function typedText(maxLength: number, tooLong: ErrorCode) {
  return z
    .string()
    .overwrite(tidy)
    .refine((text) => !UNSTORABLE.test(text), 'invalid_characters' satisfies ErrorCode)
    .refine((text) => textLength(text) <= maxLength, tooLong)
    .meta({ maxLength });
}

function tidy(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}
