import { defineStrings } from '../language';

export default defineStrings({
  en: { Markets: 'Markets', Map: 'Map', Finder: 'Finder', Alarms: 'Alarms', More: 'More' },
  tr: {
    Markets: 'Piyasa',
    Map: 'Harita',
    Finder: 'Fiyat Bul',
    Alarms: 'Alarmlar',
    More: 'Daha Fazla',
  },
});
