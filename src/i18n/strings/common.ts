import { defineStrings } from '../language';

export default defineStrings({
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    done: 'Done',
    save: 'Save',
    continue: 'Continue',
    all: 'All',
    retry: 'Try again',
    loading: 'Loading',
    openSettings: 'Open settings',
    loadErrorTitle: 'We couldn’t load this',
    connectionError: 'Check your connection and try again.',
    unexpectedError: 'Something went wrong. Please try again.',
  },
  tr: {
    back: 'Geri',
    close: 'Kapat',
    cancel: 'Vazgeç',
    done: 'Bitti',
    save: 'Kaydet',
    continue: 'Devam et',
    all: 'Tümü',
    retry: 'Tekrar dene',
    loading: 'Yükleniyor',
    openSettings: 'Ayarları aç',
    loadErrorTitle: 'Bilgiler yüklenemedi',
    connectionError: 'Bağlantınızı kontrol edip tekrar deneyin.',
    unexpectedError: 'Bir sorun oluştu. Lütfen tekrar deneyin.',
  },
});
