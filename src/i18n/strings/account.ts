import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Account',
    guest: 'Guest',
    memberSince: 'Member since',
    export: 'Export my data',
    signOut: 'Sign out',
    signedOut: 'You have signed out.',
    sessionExpired: 'Your session has ended. You are browsing as a guest.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteMessage: 'This cannot be undone. You can keep using Rayiç as a guest.',
    consequences: {
      data: 'Your alarms, notification settings and votes are removed at once, on every phone.',
      shop: 'If you have a shop, it is taken off the list and its photos are removed.',
      identity: 'Your email address and date of birth are erased within 30 days.',
    },
    confirmDelete: 'Delete my account permanently',
    deleted: 'Your account has been deleted.',
  },
  tr: {
    title: 'Hesap',
    guest: 'Misafir',
    memberSince: 'Üyelik tarihi',
    export: 'Verilerimi dışa aktar',
    signOut: 'Çıkış yap',
    signedOut: 'Çıkış yaptınız.',
    sessionExpired: 'Oturumunuz sona erdi. Misafir olarak devam ediyorsunuz.',
    delete: 'Hesabı sil',
    deleteTitle: 'Hesabınız silinsin mi?',
    deleteMessage: 'Bu işlem geri alınamaz. Rayiç’i misafir olarak kullanmaya devam edebilirsiniz.',
    consequences: {
      data: 'Alarmlarınız, bildirim tercihleriniz ve oylarınız tüm telefonlardan hemen silinir.',
      shop: 'İşletmeniz varsa yayından kaldırılır ve fotoğrafları silinir.',
      identity: 'E-posta adresiniz ve doğum tarihiniz 30 gün içinde silinir.',
    },
    confirmDelete: 'Hesabımı kalıcı olarak sil',
    deleted: 'Hesabınız silindi.',
  },
});
