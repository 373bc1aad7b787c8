import { LANGUAGES, PAGE_PATHS } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/server';

const server = await serverForFile();

async function languageOf(path: string, acceptLanguage: string) {
  const reply = await fetch(server.url + path, { headers: { 'accept-language': acceptLanguage } });
  return (await reply.text()).match(/<html lang="(\w+)"/)[1];
}

test.each(Object.values(PAGE_PATHS))(
  '%s speaks the language asked for, else the browser’s',
  async (path) => {
    for (const language of LANGUAGES) {
      expect(await languageOf(`${path}?ui_locales=${language}`, 'es')).toBe(language);
    }
    expect(await languageOf(`${path}?ui_locales=ja`, 'it, en;q=0.5, fr-CH;q=0.8')).toBe('fr');
    expect(await languageOf(`${path}?from=a-link`, 'ja')).toBe('en');
  },
);

test('the operator’s contact is on the legal pages and known to the app', async () => {
  for (const path of [PAGE_PATHS.terms, PAGE_PATHS.privacy]) {
    expect((await server.stranger.get(path)).body).toContain('mailto:operator@example.org');
  }
  const member = await server.member();
  expect((await member.get('/about')).body.contactEmail).toBe('operator@example.org');
});
