import { ERROR_CODES, LANGUAGES, Refusal } from '@hereabouts/common';
import { errorText, i18n } from '../../src/i18n';
import { resources } from '../../src/i18n/resources';

function entries(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entries(value, `${prefix}${name}.`),
  );
}

/** Each key with the placeholders and tags that its text uses. */
function outline(tree: object) {
  return Object.fromEntries(
    entries(tree).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}|<.+?>/g))].sort()]),
  );
}

afterEach(() => i18n.changeLanguage('en'));

test.each(LANGUAGES.slice(1))('%s has the keys and placeholders of English', (language) => {
  expect(outline(resources[language])).toEqual(outline(resources.en));
});

test.each(LANGUAGES)('%s leaves no text blank', (language) => {
  expect(entries(resources[language]).filter(([, text]) => !text.trim())).toEqual([]);
});

test.each(LANGUAGES)('%s explains every refusal, with its limits filled in', async (language) => {
  await i18n.changeLanguage(language);
  for (const code of ERROR_CODES) expect(errorText(new Refusal(code))).not.toMatch(/^errors\.|{{/);
});

test('a form’s error code is explained, and an unknown failure reveals nothing', () => {
  expect(errorText('bio_too_long')).toBe('A bio can have up to 160 characters.');
  expect(errorText(new Refusal('rate_limited'))).toBe('Slow down.');
  expect(errorText(new Error('ECONNRESET'))).toBe('Something went wrong. Try again.');
});
