import { defineStrings } from '../language';

export default defineStrings({
  en: {
    settings: 'Settings',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  tr: {
    settings: 'Ayarlar',
    language: 'Dil',
    theme: 'Tema',
    themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  },
});
