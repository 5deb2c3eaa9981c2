import { defineStrings } from '../language';

export default defineStrings({
  en: {
    locate: 'Show my location',
    myPosition: 'My location',
    selected: 'Selected',
    showList: 'Show as a list',
    showMap: 'Show the map',
    bestInArea: 'Best in this area',
    nearestShops: 'Nearest shops',
    centerShops: 'Nearest to the map’s centre',
    clusterShops: 'Shops at this spot',
    outsideIstanbul: 'You seem to be outside Istanbul.',
    unavailable: 'This build has no map key, so shops are shown as a list.',
    tileError: 'The map couldn’t be prepared. Free up some storage and reopen the app.',
    noShops: 'No shop matches your selection.',
  },
  tr: {
    locate: 'Konumumu göster',
    myPosition: 'Konumum',
    selected: 'Seçili',
    showList: 'Liste olarak göster',
    showMap: 'Haritayı göster',
    bestInArea: 'Bölgenin en iyisi',
    nearestShops: 'En yakın işletmeler',
    centerShops: 'Harita merkezine en yakınlar',
    clusterShops: 'Bu noktadaki işletmeler',
    outsideIstanbul: 'İstanbul dışında görünüyorsunuz.',
    unavailable: 'Bu sürümde harita anahtarı olmadığı için işletmeler liste olarak gösteriliyor.',
    tileError: 'Harita hazırlanamadı. Depolama alanı açıp uygulamayı yeniden başlatın.',
    noShops: 'Seçiminize uyan işletme yok.',
  },
});
