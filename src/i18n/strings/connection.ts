import { defineStrings } from '../language';

export default defineStrings({
  en: {
    live: 'Live',
    offline: 'You’re offline.',
    feedDelayed: 'Market data is delayed.',
    lastUpdated: 'Last updated {{time}}',
  },
  tr: {
    live: 'Canlı',
    offline: 'Çevrimdışısınız.',
    feedDelayed: 'Piyasa verisi gecikiyor.',
    lastUpdated: 'Son güncelleme {{time}}',
  },
});
