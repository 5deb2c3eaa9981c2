import { defineStrings } from '../language';

export default defineStrings({
  en: {
    prompt: 'See how far each shop is.',
    useLocation: 'Use my location',
    denied: 'Location is off for Rayiç, so we can’t tell which shops are near you.',
    unavailable: 'We couldn’t find your location. Check that location services are on.',
  },
  tr: {
    prompt: 'Uzaklıkları da görün.',
    useLocation: 'Konumumu kullan',
    denied: 'Konum izni kapalı olduğu için yakınınızdaki işletmeleri bulamıyoruz.',
    unavailable: 'Konumunuz bulunamadı. Konum servislerinin açık olduğundan emin olun.',
  },
});
