// The languages of the app, the server's pages, mail and pushes. The first is the fallback.
export const LANGUAGES = ['en', 'es', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first language we have among BCP 47 tags in order of preference. */
export function pickLanguage(preferredTags: readonly string[]): Language {
  const offered = preferredTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return offered[0] ?? LANGUAGES[0];
}
