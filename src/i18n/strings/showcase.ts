import { defineStrings } from '../language';

export default defineStrings({
  en: {
    photos: 'Photos',
    emptyMessage: 'A photo of your storefront helps customers find you.',
    add: 'Add photos',
    moveUp: 'Move photo {{number}} up',
    moveDown: 'Move photo {{number}} down',
    remove: 'Remove photo {{number}}',
    waiting: 'Waiting…',
    uploading: 'Uploading…',
    tooLarge: 'A photo can be at most 10 MB.',
    pickError: 'We couldn’t open your photos.',
  },
  tr: {
    photos: 'Fotoğraflar',
    emptyMessage: 'Vitrin fotoğrafı, müşterilerin sizi bulmasını kolaylaştırır.',
    add: 'Fotoğraf ekle',
    moveUp: '{{number}}. fotoğrafı yukarı taşı',
    moveDown: '{{number}}. fotoğrafı aşağı taşı',
    remove: '{{number}}. fotoğrafı sil',
    waiting: 'Sırada…',
    uploading: 'Yükleniyor…',
    tooLarge: 'Fotoğraf en fazla 10 MB olabilir.',
    pickError: 'Fotoğraflarınız açılamadı.',
  },
});
