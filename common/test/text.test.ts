import { describe, expect, test } from 'vitest';
import { newMessageSchema, parseOrRefuse, pickLanguage, usernameSchema } from '../src';

const post = (fields: object) =>
  parseOrRefuse(newMessageSchema, { clientId: 'a', geohash: 'u33', precision: 3, ...fields });
const refusal = (code: string) => expect.objectContaining({ code });

describe('a message', () => {
  test.each([
    ['999 letters and an emoji', `${'a'.repeat(999)}🦊`],
    ['Arabic', 'مرحبا يا جيران'],
    ['a joined emoji', '👩‍👩‍👧'],
    ['markup', '<b>hi</b>'],
  ])('keeps %s as typed', (_name, text) => {
    expect(post({ text }).text).toBe(text);
  });

  test('is trimmed before it is measured, with one kind of line break', () => {
    expect(post({ text: ` ${'a'.repeat(998)}\r\nb\n` }).text).toBe(`${'a'.repeat(998)}\nb`);
  });

  test('needs no text with an image', () => {
    expect(post({ imageUrl: '/images/abc' }).imageUrl).toBe('/images/abc');
  });

  test.each([
    ['message_too_long', { text: 'a'.repeat(1001) }],
    ['message_empty', {}],
    ['message_empty', { text: ' \n ' }],
    ['message_empty', { text: '\u200b\u2060\u3164\u2800\ufe0f\u202e' }],
    ['invalid_characters', { text: 'a\0b' }],
    ['invalid_characters', { text: 'half \ud83e' }],
    ['image_unavailable', { imageUrl: 'https://example.org/images/abc' }],
    ['invalid_request', { text: 'hi', latitude: 52.5 }],
  ])('is refused as %s (%#)', (code, fields) => {
    expect(() => post(fields)).toThrow(refusal(code));
  });
});

describe('a username', () => {
  test.each([' River_Fox ', 'Ｒｉｖｅｒ＿Ｆｏｘ'])('%j is River_Fox', (typed) => {
    expect(parseOrRefuse(usernameSchema, typed)).toBe('River_Fox');
  });

  test.each(['ab', 'a'.repeat(21), 'river fox', 'r\u0456ver'])('%j is refused', (typed) => {
    expect(() => parseOrRefuse(usernameSchema, typed)).toThrow(refusal('username_invalid'));
  });
});

test('the first language we have wins, whatever its region', () => {
  expect(pickLanguage(['tr-TR', 'DE-at', 'fr'])).toBe('de');
  expect(pickLanguage(['ja'])).toBe('en');
});
