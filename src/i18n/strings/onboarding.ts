import { defineStrings } from '../language';

export default defineStrings({
  en: {
    tagline: 'The best currency and gold price in Istanbul, right now.',
    ageTitle: 'When were you born?',
    ageMessage:
      'Rayiç is for people aged 18 and over. The date stays on this phone unless you create an account.',
    birthDate: 'Date of birth',
    birthDatePlaceholder: 'DD.MM.YYYY',
    errors: {
      incomplete: 'Enter the day, month and year, such as 07.05.1990.',
      impossible: 'That date doesn’t exist. Check the day, month and year.',
      future: 'That date is in the future.',
    },
    confirmTitle: 'Is this date right?',
    confirmMessage: 'It means that you are under 18. You won’t be able to change it later.',
    correctDate: 'Change the date',
    confirmDate: 'Yes, it’s right',
    blockedTitle: 'See you when you’re 18',
    blockedMessage: 'Rayiç is only for adults. It will open by itself on your 18th birthday.',
    browseAsGuest: 'Browse as a guest',
  },
  tr: {
    tagline: 'İstanbul’un en iyi döviz ve altın fiyatı, anında cebinizde.',
    ageTitle: 'Doğum tarihiniz nedir?',
    ageMessage:
      'Rayiç 18 yaş ve üzeri içindir. Hesap açmadığınız sürece bu tarih yalnızca telefonunuzda kalır.',
    birthDate: 'Doğum tarihi',
    birthDatePlaceholder: 'GG.AA.YYYY',
    errors: {
      incomplete: 'Gün, ay ve yılı 07.05.1990 gibi girin.',
      impossible: 'Böyle bir tarih yok. Günü, ayı ve yılı kontrol edin.',
      future: 'Doğum tarihi gelecekte olamaz.',
    },
    confirmTitle: 'Bu tarih doğru mu?',
    confirmMessage: 'Bu tarihe göre 18 yaşından küçüksünüz. Tarihi sonradan değiştiremezsiniz.',
    correctDate: 'Tarihi düzelt',
    confirmDate: 'Evet, doğru',
    blockedTitle: '18 yaşında görüşmek üzere',
    blockedMessage: 'Rayiç yalnızca yetişkinler içindir. 18. yaş gününüzde kendiliğinden açılacak.',
    browseAsGuest: 'Misafir olarak devam et',
  },
});
