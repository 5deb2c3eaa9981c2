import { z } from 'zod';

import type { DayHours, Shop, ShopInput, ShopType } from '../../api/generated';
import type { Coordinates } from '../../services/types';
import { parseUngroupedNumber } from '../money/parseAmount';
import { dayHoursSchema } from '../shops/shopsSlice';

export const SHOP_TYPES = ['exchange', 'jeweler'] as const satisfies ShopType[];

/** A shop as typed. `convertToShopInput` turns valid values into a request body. */
export const shopFormSchema = z.object({
  name: z.string(),
  type: z.enum(SHOP_TYPES),
  address: z.string(),
  lat: z.string(),
  lng: z.string(),
  hours: z.array(dayHoursSchema).length(7),
  phone: z.string(),
  whatsapp: z.string(),
});

export type ShopFormValues = z.infer<typeof shopFormSchema>;

export const SHOP_FORM_SECTIONS = ['details', 'hours', 'contacts'] as const;

export type ShopFormSection = (typeof SHOP_FORM_SECTIONS)[number];

const SUNDAY = 6;

export const EMPTY_SHOP_FORM: ShopFormValues = {
  name: '',
  type: 'exchange',
  address: '',
  lat: '',
  lng: '',
  hours: Array.from({ length: 7 }, (_, day) => ({
    day,
    open: '09:00',
    close: '19:00',
    closed: day === SUNDAY,
  })),
  phone: '',
  whatsapp: '',
};

/** Reads `9`, `930`, `9.30` or `09:30` as `HH:mm`, and `24:00` as `00:00`. */
export function parseTypedTime(text: string): string | null {
  const [, hour, minute = '00'] = /^(\d{1,2})(?:[:., ]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  if (!hour) return null;
  const time = `${hour.padStart(2, '0')}:${minute}`;
  if (time === '24:00') return '00:00';
  return time < '24:00' ? time : null;
}

export function parsePin(values: Pick<ShopFormValues, 'lat' | 'lng'>): Coordinates | null {
  const lat = parseUngroupedNumber(values.lat);
  const lng = parseUngroupedNumber(values.lng);
  return lat === null || lng === null ? null : { lat, lng };
}

export function convertToFormValues({
  name,
  type,
  address,
  lat,
  lng,
  hours,
  phone,
  whatsapp,
}: Shop): ShopFormValues {
  return {
    name,
    type,
    address,
    lat: String(lat),
    lng: String(lng),
    hours,
    phone,
    whatsapp: whatsapp ?? '',
  };
}

/** The times of a closed day are hidden and not validated, so they may be unreadable. */
function normalizeDayHours(dayHours: DayHours): DayHours {
  const normalizeTime = (text: string): string =>
    parseTypedTime(text) ?? (dayHours.closed ? '00:00' : text);
  return { ...dayHours, open: normalizeTime(dayHours.open), close: normalizeTime(dayHours.close) };
}

export function convertToShopInput(values: ShopFormValues): ShopInput {
  const pin = parsePin(values);
  if (!pin) throw new Error('convertToShopInput requires numeric lat and lng');
  return {
    ...values,
    ...pin,
    hours: values.hours.map(normalizeDayHours),
    whatsapp: values.whatsapp.trim() || null,
  };
}
