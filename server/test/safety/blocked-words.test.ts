import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { loadBlockedWords } from '../../src/core/blocked-words';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { connect, freshRoom } from '../support/sockets';

const folder = await mkdtemp(join(tmpdir(), 'blocked-words-'));
afterAll(() => rm(folder, { recursive: true }));

async function fileWith(contents: string | Buffer): Promise<string> {
  const file = join(folder, crypto.randomUUID());
  await writeFile(file, contents);
  return file;
}

const LIST =
  '\ufeffturnip\r\n# a comment\r\n\r\n  Free  Money \r\nSoße\r\nрепа\r\nσκόρδος\r\nincir\r\n垃圾\r\ncafé\r\na.c\r\n🍆';
const BLOCKED_WORDS_FILE = await fileWith(LIST);
const refuse = await loadBlockedWords(BLOCKED_WORDS_FILE);
const server = await serverForFile({ settings: { BLOCKED_WORDS_FILE } });

test.each([
  'TURNIP',
  'a (turnip).',
  'big_turnip_fan',
  'l’turnip',
  'ｔｕｒｎｉｐ',
  'tur\u200bnip',
  'turnip🙂',
  'free\nmoney!',
  'SOSSE',
  'Это РЕПА',
  'ΣΚΌΡΔΟΣ',
  'İNCİR',
  '这是垃圾吗',
  'cafe\u0301',
  'nice🍆',
])('%j is refused', (text) => {
  expect(() => refuse(undefined, text)).toThrow('not allowed');
});

test.each([
  'turnips',
  'overturnip',
  'carefree money',
  'free',
  'репарация',
  'cafés',
  'abc',
  'a comment',
  '',
  '!',
])('%j is let through', (text) => {
  expect(() => refuse(text)).not.toThrow();
});

test('a list saved as UTF-16 works, and one that cannot be read stops the start', async () => {
  for (const bytes of [Buffer.from(LIST, 'utf16le'), Buffer.from(LIST, 'utf16le').swap16()]) {
    const refuseListed = await loadBlockedWords(await fileWith(bytes));
    expect(() => refuseListed('turnip')).toThrow('not allowed');
  }
  await expect(loadBlockedWords(await fileWith(Buffer.from('Soße', 'latin1')))).rejects.toThrow(
    'must be saved as UTF-8',
  );
  await expect(loadBlockedWords(join(folder, 'missing'))).rejects.toThrow(
    'BLOCKED_WORDS_FILE: cannot be read',
  );
});

test('posts, photo descriptions, names and bios are all checked', async () => {
  const member = await server.member();
  const phone = await connect(member);
  for (const post of [{ text: 'Turnip!' }, { imageUrl: '/images/any', imageAlt: 'A turnip' }]) {
    expect(await phone.send(freshRoom(), post)).toMatchObject({ error: { code: 'blocked_word' } });
  }
  for (const change of [{ username: 'mr_turnip' }, { bio: 'Free money here' }]) {
    expect(await member.patch('/me', change)).toMatchObject(refusal(400, 'blocked_word'));
  }
});
