import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'The service',
        paragraphs: [
          'Rayiç is a free price comparison service of {{operator.name}} for people aged 18 and over. It does not buy or sell currency or gold, and is no party to your trade with a shop.',
        ],
      },
      {
        heading: 'Prices',
        paragraphs: [
          'Shops post their own prices. A price can be delayed or wrong, and is neither an offer nor investment advice. Taxes, fees and workmanship may be added, so confirm with the shop before you go.',
        ],
      },
      {
        heading: 'Alarms and polls',
        paragraphs: [
          'Notifications depend on your phone, its connection and the market data, and can be late. Poll results are users’ opinions.',
        ],
      },
      {
        heading: 'Shop owners',
        paragraphs: [
          'You must be entitled to represent your shop, hold the licences that your trade needs, keep your details and prices accurate, and own the rights to your photos. We may suspend a shop that does not.',
        ],
      },
      {
        heading: 'Ending use and contact',
        paragraphs: [
          'You can delete your account at any time. Turkish law applies, and your statutory consumer rights are not affected. Contact: {{operator.email}}',
        ],
      },
    ],
  },
  tr: {
    title: 'Kullanım koşulları',
    sections: [
      {
        heading: 'Hizmet',
        paragraphs: [
          'Rayiç, {{operator.name}} tarafından 18 yaş ve üzerindekilere sunulan ücretsiz bir fiyat karşılaştırma hizmetidir. Döviz veya altın alıp satmaz, işletmeyle yaptığınız alışverişin tarafı değildir.',
        ],
      },
      {
        heading: 'Fiyatlar',
        paragraphs: [
          'Fiyatları işletmeler kendileri girer. Fiyatlar gecikmeli veya hatalı olabilir; teklif ya da yatırım tavsiyesi değildir. Vergi, komisyon ve işçilik eklenebilir; gitmeden önce işletmeden teyit alın.',
        ],
      },
      {
        heading: 'Alarmlar ve anketler',
        paragraphs: [
          'Bildirimler telefonunuza, bağlantınıza ve piyasa verisine bağlıdır; gecikebilir. Anket sonuçları kullanıcıların görüşüdür.',
        ],
      },
      {
        heading: 'İşletme sahipleri',
        paragraphs: [
          'İşletmeyi temsile yetkili olmalı, faaliyetinizin gerektirdiği izinlere ve fotoğraflarınızın haklarına sahip olmalı, bilgilerinizi ve fiyatlarınızı doğru tutmalısınız. Aksi hâlde işletmeyi askıya alabiliriz.',
        ],
      },
      {
        heading: 'Kullanımın sona ermesi ve iletişim',
        paragraphs: [
          'Hesabınızı dilediğiniz zaman silebilirsiniz. Türk hukuku uygulanır; yasal tüketici haklarınız saklıdır. İletişim: {{operator.email}}',
        ],
      },
    ],
  },
});
