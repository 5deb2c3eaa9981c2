import { defineStrings } from '../language';

export default defineStrings({
  en: {
    addItem: 'Add another item',
    removeItem: 'Remove {{name}}',
    replaced: 'This search replaced your basket.',
    split: 'Each item at its best shop',
    noGain: 'Splitting the basket between shops gains nothing.',
    unquoted: 'No shop has a current price for {{names}}, so the total below leaves it out.',
    uncovered:
      'No single shop has everything. The closest match has no current price for {{names}}.',
    thanOneShop: 'than the best single shop',
  },
  tr: {
    addItem: 'Başka ürün ekle',
    removeItem: '{{name}}, çıkar',
    replaced: 'Sepetinizin yerine bu arama açıldı.',
    split: 'Her ürün en iyi yerden',
    noGain: 'Sepeti farklı işletmelere bölmek kazanç sağlamıyor.',
    unquoted: '{{names}} için güncel fiyat yok; aşağıdaki toplama dahil değil.',
    uncovered:
      'Hepsini birden veren işletme yok. En kapsamlı işletmede {{names}} için güncel fiyat bulunmuyor.',
    thanOneShop: 'en iyi tek işletmeye göre',
  },
});
