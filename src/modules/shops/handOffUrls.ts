import { Platform } from 'react-native';

import type { Coordinates } from '../../services/types';

/** Each function returns the URLs to try in order, until an app accepts one. */

export function createDirectionsUrls({ lat, lng }: Coordinates): string[] {
  const googleUrl = `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  return Platform.OS === 'ios'
    ? [`https://maps.apple.com/?daddr=${lat},${lng}`, googleUrl]
    : [googleUrl];
}

export function createCallUrls(phoneNumber: string): string[] {
  return [`tel:${phoneNumber}`];
}

export function createWhatsAppUrls(phoneNumber: string, message?: string): string[] {
  const digits = phoneNumber.replace(/\D/g, '');
  const appUrl = `whatsapp://send?phone=${digits}`;
  const webUrl = `https://wa.me/${digits}`;
  if (!message) return [appUrl, webUrl];
  const text = encodeURIComponent(message);
  return [`${appUrl}&text=${text}`, `${webUrl}?text=${text}`];
}

export function createMapPinUrls({ lat, lng }: Coordinates, label: string): string[] {
  // Parentheses delimit the label in a geo: URL.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return [
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=${encodedLabel}`
      : `geo:0,0?q=${lat},${lng}(${encodedLabel})`,
  ];
}
