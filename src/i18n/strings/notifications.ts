import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Notifications',
    on: 'On',
    off: 'Off',
    open: 'Open',
    turnOn: 'Turn on',
    channel: 'Price alerts',
    onThisPhone: 'Notifications on this phone',
    description: 'For your alarms and sudden moves.',
    inactive: 'Notifications are off, so we can’t alert you while Rayiç is closed.',
  },
  tr: {
    title: 'Bildirimler',
    on: 'Açık',
    off: 'Kapalı',
    open: 'Göster',
    turnOn: 'Aç',
    channel: 'Fiyat bildirimleri',
    onThisPhone: 'Bu telefonda bildirimler',
    description: 'Alarmlarınız ve ani hareketler için.',
    inactive: 'Bildirimler kapalı olduğu için uygulama açık değilken size haber veremeyiz.',
  },
});
