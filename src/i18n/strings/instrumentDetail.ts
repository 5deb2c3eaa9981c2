import { defineStrings } from '../language';

export default defineStrings({
  en: {
    marketPrice: { buy: 'Market buy', sell: 'Market sell' },
    range: { '4H': '4H', '1D': '1D', '1W': '1W', '1M': '1M', '3M': '3M', '1Y': '1Y' },
    low: 'Low {{price}}',
    high: 'High {{price}}',
    chart: 'Price chart, from {{first}} to {{last}}',
    noHistory: 'No price history yet.',
    historyError: 'The chart couldn’t be loaded.',
    addFavorite: 'Add to favourites',
    removeFavorite: 'Remove from favourites',
    shops: 'Shops',
  },
  tr: {
    marketPrice: { buy: 'Piyasa alış', sell: 'Piyasa satış' },
    range: { '4H': '4S', '1D': '1G', '1W': '1H', '1M': '1A', '3M': '3A', '1Y': '1Y' },
    low: 'En düşük {{price}}',
    high: 'En yüksek {{price}}',
    chart: 'Fiyat grafiği, başlangıç {{first}}, son {{last}}',
    noHistory: 'Henüz fiyat geçmişi yok.',
    historyError: 'Grafik yüklenemedi.',
    addFavorite: 'Favorilere ekle',
    removeFavorite: 'Favorilerden çıkar',
    shops: 'İşletmeler',
  },
});
