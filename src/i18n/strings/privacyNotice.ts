import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Privacy notice',
    sections: [
      {
        heading: 'Who is responsible',
        paragraphs: [
          'The data controller under Law No. 6698 (KVKK) and the GDPR is {{operator.name}}, {{operator.address}}. You can write to {{operator.email}}.',
        ],
      },
      {
        heading: 'What stays on your phone',
        paragraphs: [
          'Your location, your favourites and the amounts you enter are not sent to us. Neither is your date of birth while you are a guest.',
        ],
      },
      {
        heading: 'What we collect, and why',
        paragraphs: [
          'We collect the following electronically, through the app.',
          'Everyone: a random installation id, the phone’s platform, the app’s version and language, and when it was last used, to run the service; and your IP address, for up to two hours, to prevent abuse. The basis is our legitimate interest.',
          'If you set alarms: the alarms, your sudden-move choices and the phone’s notification token, to notify you. The basis is our contract with you.',
          'With an account: your email address, your Google account id if you use Google, and your language and theme, on the basis of our contract; your date of birth and poll votes, on the basis of your consent; and the time of that consent.',
          'With a shop: its name, address, pin, hours, phone numbers, photos and prices, which are public once the shop is approved. The basis is our contract with you.',
          'If you turn on crash reports: error details, the phone model, the system version and a Crashlytics installation id, without your account details. The basis is your consent.',
        ],
      },
      {
        heading: 'Who receives it',
        paragraphs: [
          'Our hosting and email providers process data for us. Apple or Google delivers notifications. Google also handles Google sign-in, crash reports and, on Android, the map component. These companies may process data outside Türkiye. We sell no data and show no advertising.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Until you delete your account. Your alarms, votes, notification tokens and shop photos are then removed at once, and the rest is anonymised within 30 days. A guest’s data is removed after a year without use.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'Under KVKK Article 11 and the GDPR you may learn whether and why your data is processed and who receives it, get a copy, have it corrected or erased and have recipients told, object to results of automated analysis, withdraw consent, and claim compensation for unlawful processing.',
          'You can export or delete your data under More › Account. For anything else, write to {{operator.email}}; we answer within 30 days. You may also complain to the Personal Data Protection Board or your local authority.',
        ],
      },
    ],
  },
  tr: {
    title: 'Aydınlatma metni',
    sections: [
      {
        heading: 'Veri sorumlusu',
        paragraphs: [
          '6698 sayılı Kanun (KVKK) ve GDPR kapsamında veri sorumlusu: {{operator.name}}, {{operator.address}}. İletişim: {{operator.email}}',
        ],
      },
      {
        heading: 'Telefonunuzda kalanlar',
        paragraphs: [
          'Konumunuz, favorileriniz ve girdiğiniz miktarlar bize gönderilmez. Misafir olduğunuz sürece doğum tarihiniz de gönderilmez.',
        ],
      },
      {
        heading: 'Hangi verileri, neden işliyoruz',
        paragraphs: [
          'Aşağıdaki veriler uygulama üzerinden, elektronik ortamda toplanır.',
          'Herkes için: hizmeti yürütmek amacıyla rastgele bir kurulum kimliği, telefonun platformu, uygulamanın sürümü, dili ve son kullanım zamanı; kötüye kullanımı önlemek amacıyla en çok iki saat süreyle IP adresiniz. Hukuki sebep meşru menfaatimizdir.',
          'Alarm kurarsanız: sizi bilgilendirmek için alarmlarınız, ani hareket tercihleriniz ve telefonun bildirim anahtarı. Hukuki sebep sözleşmenin ifasıdır.',
          'Hesap açarsanız: sözleşmenin ifası için e-posta adresiniz, Google kullanıyorsanız Google hesap kimliğiniz, dil ve tema tercihiniz; açık rızanızla doğum tarihiniz ve anket oylarınız; ayrıca rıza verdiğiniz zaman.',
          'İşletmeniz varsa: adı, adresi, konumu, çalışma saatleri, telefonları, fotoğrafları ve fiyatları. Bunlar onaydan sonra herkese açıktır. Hukuki sebep sözleşmenin ifasıdır.',
          'Çökme raporlarını açarsanız: hesap bilgileriniz olmadan hata ayrıntıları, telefon modeli, sistem sürümü ve Crashlytics kurulum kimliği. Hukuki sebep açık rızanızdır.',
        ],
      },
      {
        heading: 'Kimlere aktarılır',
        paragraphs: [
          'Barındırma ve e-posta sağlayıcılarımız verileri bizim adımıza işler. Bildirimleri Apple veya Google iletir. Google ile giriş, çökme raporları ve Android’deki harita bileşeni de Google tarafından sağlanır. Bu şirketler verileri yurt dışında işleyebilir. Veri satmıyor, reklam göstermiyoruz.',
        ],
      },
      {
        heading: 'Saklama süresi',
        paragraphs: [
          'Verileriniz hesabınızı silene kadar saklanır. Hesabı sildiğinizde alarmlarınız, oylarınız, bildirim anahtarlarınız ve işletme fotoğraflarınız hemen silinir; kalanı 30 gün içinde anonimleştirilir. Misafir verileri bir yıl kullanılmazsa silinir.',
        ],
      },
      {
        heading: 'Haklarınız',
        paragraphs: [
          'KVKK’nın 11. maddesi ve GDPR uyarınca verilerinizin işlenip işlenmediğini, amacını ve kimlere aktarıldığını öğrenme, kopyasını alma, düzeltilmesini veya silinmesini ve bunun alıcılara bildirilmesini isteme, otomatik analiz sonuçlarına itiraz etme, rızanızı geri çekme ve hukuka aykırı işlemeden doğan zararın giderilmesini isteme hakkınız vardır.',
          'Verilerinizi Daha Fazla › Hesap bölümünden dışa aktarabilir veya silebilirsiniz. Diğer talepleriniz için {{operator.email}} adresine yazın; 30 gün içinde yanıtlarız. Kişisel Verileri Koruma Kuruluna veya bulunduğunuz ülkenin yetkili makamına da şikâyette bulunabilirsiniz.',
        ],
      },
    ],
  },
});
