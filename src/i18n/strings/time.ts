import { defineStrings } from '../language';

export default defineStrings({
  en: {
    justNow: 'just now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
    daysAgo: '{{count}} d ago',
  },
  tr: {
    justNow: 'az önce',
    minutesAgo: '{{count}} dk önce',
    hoursAgo: '{{count}} sa önce',
    daysAgo: '{{count}} gün önce',
  },
});
