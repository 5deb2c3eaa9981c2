import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Privacy',
    summary:
      'No ads and no tracking. Distances are worked out on your phone, so your location stays there.',
    crashReports: 'Send crash reports',
    crashReportsDescription: 'Technical details only, through Firebase Crashlytics.',
    licenses: 'Licences',
  },
  tr: {
    title: 'Gizlilik',
    summary:
      'Reklam ve takip yok. Uzaklıklar telefonunuzda hesaplanır, konumunuz telefonunuzda kalır.',
    crashReports: 'Çökme raporu gönder',
    crashReportsDescription: 'Yalnızca teknik bilgiler, Firebase Crashlytics üzerinden.',
    licenses: 'Lisanslar',
  },
});
