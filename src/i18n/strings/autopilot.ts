import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Autopilot',
    description: 'Let your prices follow the market.',
    following_one: '{{count}} price follows the market',
    following_other: '{{count}} prices follow the market',
    margins: 'Margins',
    explanation:
      'You buy below the market by your buy margin, and sell above it by your sell margin.',
    buyMarginPct: 'Buy margin %',
    sellMarginPct: 'Sell margin %',
    decrease: 'Decrease {{name}}',
    increase: 'Increase {{name}}',
    marginError: 'Enter margins from −5% to 20%.',
    applyToAll: 'Apply to all',
    saveAndStart: 'Save and turn on',
    resume: 'Resume autopilot',
    crossed: 'Your buy price would not be below your sell price. Raise a margin.',
    withheld:
      'Autopilot can’t price this at the moment, so customers don’t see it. Check its margins.',
  },
  tr: {
    title: 'Otomatik pilot',
    description: 'Fiyatlarınız piyasayı izlesin.',
    following_one: '{{count}} fiyat piyasayı izliyor',
    following_other: '{{count}} fiyat piyasayı izliyor',
    margins: 'Marjlar',
    explanation:
      'Alış marjınız kadar piyasanın altından alır, satış marjınız kadar üstünden satarsınız.',
    buyMarginPct: 'Alış marjı %',
    sellMarginPct: 'Satış marjı %',
    decrease: '{{name}}, azalt',
    increase: '{{name}}, artır',
    marginError: 'Marjlar −%5 ile %20 arasında olmalı.',
    applyToAll: 'Tümüne uygula',
    saveAndStart: 'Kaydet ve başlat',
    resume: 'Otomatik pilota dön',
    crossed: 'Bu marjlarla alış fiyatı satıştan düşük olmuyor. Marjı artırın.',
    withheld:
      'Otomatik pilot şu an fiyat üretemiyor; müşteriler bu fiyatı görmüyor. Marjları kontrol edin.',
  },
});
