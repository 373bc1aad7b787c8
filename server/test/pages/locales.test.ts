import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@hereabouts/common';
import { describe, expect, test } from 'vitest';

const [SOURCE, ...TRANSLATIONS] = LANGUAGES;

/** The file with each text replaced by its placeholders. */
function outline(folder: string, language: string) {
  const file = new URL(`../../src/${folder}/locales/${language}.json`, import.meta.url);
  return JSON.parse(readFileSync(file, 'utf8'), (_key, value) =>
    typeof value === 'string'
      ? { blank: !value.trim(), placeholders: value.match(/{{.*?}}/g)?.sort() }
      : value,
  );
}

describe.each(['core/i18n', 'features/legal'])('%s', (folder) => {
  test.each(TRANSLATIONS)('%s has the same keys and placeholders as English', (language) => {
    expect(outline(folder, language)).toEqual(outline(folder, SOURCE));
  });
});
