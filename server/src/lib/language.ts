export const LANGUAGES = ['en', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** The app sends one language tag, so only the header's first tag is read. */
export function parseLanguage(acceptLanguage = ''): Language {
  return /^hi\b/i.test(acceptLanguage) ? 'hi' : 'en';
}
