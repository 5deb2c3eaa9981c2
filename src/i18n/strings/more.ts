import { defineStrings } from '../language';

export default defineStrings({
  en: {
    settings: 'Settings',
    language: 'Language',
    theme: 'Theme',
    version: 'Version {{version}}',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  tr: {
    settings: 'Ayarlar',
    language: 'Dil',
    theme: 'Tema',
    version: 'Sürüm {{version}}',
    themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  },
});
