import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Converter',
    description: 'At the market mid rate',
    lira: 'Turkish Lira',
    swap: 'Swap',
    note: 'This is the midpoint of the market’s buy and sell prices. Shop prices differ.',
    noRate: 'There is no market rate for {{name}} yet.',
    invalidAmount: 'Enter a number, such as 100 or 2.5.',
  },
  tr: {
    title: 'Çevirici',
    description: 'Piyasa orta kuruyla',
    lira: 'Türk Lirası',
    swap: 'Yer değiştir',
    note: 'Piyasa alış ve satış fiyatlarının ortalamasıdır. İşletme fiyatları farklı olabilir.',
    noRate: '{{name}} için henüz piyasa kuru yok.',
    invalidAmount: '100 veya 2,5 gibi bir sayı girin.',
  },
});
