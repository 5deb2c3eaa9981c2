// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './language';
import * as features from './strings';

type Translation = { [Feature in keyof typeof features]: (typeof features)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function getTranslation(language: Language): object {
  return Object.fromEntries(
    Object.entries(features).map(([feature, strings]) => [feature, strings[language]]),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {
      tr: { translation: getTranslation('tr') },
      en: { translation: getTranslation('en') },
    },
    initAsync: false,
    // Strings are rendered as React text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
