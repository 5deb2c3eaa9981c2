import { defineStrings } from '../language';

export default defineStrings({
  en: { Markets: 'Markets', Map: 'Map', Finder: 'Finder', More: 'More' },
  tr: { Markets: 'Piyasa', Map: 'Harita', Finder: 'Fiyat Bul', More: 'Daha Fazla' },
});
