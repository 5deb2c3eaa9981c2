import { defineStrings } from '../language';

export default defineStrings({
  en: {
    enterBudget: 'Enter in TRY',
    enterAmount: 'Enter a quantity',
    label: 'Budget (TRY)',
    invalid: 'Enter a budget above zero.',
    buys: 'Your budget buys',
    change: '{{amount}} change',
    tooSmallTitle: '{{amount}} short',
    tooSmallMessage: 'Your budget doesn’t cover {{quantity}} at the best price.',
    raise: 'Raise my budget',
  },
  tr: {
    enterBudget: 'TL olarak gir',
    enterAmount: 'Miktar gir',
    label: 'Bütçe (TL)',
    invalid: 'Sıfırdan büyük bir bütçe girin.',
    buys: 'Bütçenizle alabileceğiniz',
    change: '{{amount}} para üstü',
    tooSmallTitle: '{{amount}} eksik',
    tooSmallMessage: 'Bütçeniz en iyi fiyattan {{quantity}} almaya yetmiyor.',
    raise: 'Bütçemi tamamla',
  },
});
