export const LANGUAGES = ['de', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** German for a German `locale` such as "de-AT", otherwise English. */
export function getLocaleLanguage(locale: string): Language {
  return /^de($|[-_])/i.test(locale) ? 'de' : 'en';
}
