// The words of the server's pages, mail and pushes. What comes out is plain text, not HTML.
import { LANGUAGES, type Language } from '@hereabouts/common';
import { createInstance } from 'i18next';
import de from './locales/de.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import es from './locales/es.json' with { type: 'json' };
import fr from './locales/fr.json' with { type: 'json' };

type Paths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${Paths<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = Paths<typeof en>;
type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const i18n = createInstance();
void i18n.init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    de: { translation: de },
    fr: { translation: fr },
  } satisfies Record<Language, { translation: typeof en }>,
  fallbackLng: LANGUAGES[0],
  interpolation: { escapeValue: false },
});

export function translator(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, lng: language, defaultValue: key });
}
