import { defineStrings } from '../language';

export default defineStrings({
  en: { Markets: 'Markets', Finder: 'Finder', More: 'More' },
  tr: { Markets: 'Piyasa', Finder: 'Fiyat Bul', More: 'Daha Fazla' },
});
