import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Banks',
    description: '16 banks, side by side',
    bank: 'Bank',
    bestShop: 'Best shop: {{price}}',
    bestBank: 'Best price at {{name}}: {{price}}',
    shopAdvantage: '{{amount}} better than the best bank on {{quantity}}',
    bankAdvantage: '{{amount}} better than the best shop on {{quantity}}',
    samePrice: 'The same price as the best bank',
    noRates: 'No bank has posted a rate for {{name}}.',
  },
  tr: {
    title: 'Bankalar',
    description: '16 banka yan yana',
    bank: 'Banka',
    bestShop: 'En iyi işletme: {{price}}',
    bestBank: 'En iyi fiyat {{name}}: {{price}}',
    shopAdvantage: '{{quantity}} için en iyi bankadan {{amount}} daha avantajlı',
    bankAdvantage: '{{quantity}} için en iyi işletmeden {{amount}} daha avantajlı',
    samePrice: 'En iyi bankayla aynı fiyat',
    noRates: '{{name}} için kur açıklayan banka yok.',
  },
});
