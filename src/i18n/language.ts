export const LANGUAGES = ['tr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = { tr: 'Türkçe', en: 'English' };

/** Pairs the strings of one feature. The compiler rejects a key that only one language has. */
export function defineStrings<Strings>(strings: {
  en: Strings;
  tr: NoInfer<Strings>;
}): Record<Language, Strings> {
  return strings;
}
