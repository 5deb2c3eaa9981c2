import type { TFunction } from 'i18next';

import { createI18n } from '../../i18n/createI18n';
import type { Language } from '../../i18n/language';
import { formatQuantity } from '../instruments/instrumentLabels';
import { NUMBER_FORMATS } from '../money/numberFormat';
import type { TradeDirection } from '../money/tradeDirection';
import { formatIstanbulTime } from '../time/timeFormat';
import type { Offer } from './offers';

const TURKISH_TRANSLATOR = createI18n('tr').t;

function describeLines({ lines, total }: Offer, language: Language, t: TFunction): string[] {
  const { formatPrice, formatTotal } = NUMBER_FORMATS[language];
  return [
    ...lines.map((line) =>
      t('finder.message.line', {
        quantity: formatQuantity(line.amount, line.instrument, language, t),
        price: formatPrice(line.price, line.instrument.kind),
        total: formatTotal(line.total),
      }),
    ),
    t('finder.message.total', { total: formatTotal(total) }),
  ];
}

/** Always Turkish, so that a visitor who speaks none can send it. */
export function createInquiryMessage(offer: Offer, tradeDirection: TradeDirection): string {
  const t = TURKISH_TRANSLATOR;
  return [
    t(`finder.message.greeting.${tradeDirection}`),
    ...describeLines(offer, 'tr', t),
    t('finder.message.question'),
  ].join('\n');
}

export function createShareMessage(
  offer: Offer,
  tradeDirection: TradeDirection,
  language: Language,
  t: TFunction,
): string {
  const { name, address, phone } = offer.shop;
  const time = formatIstanbulTime(offer.updatedAt, 'd MMM HH:mm', language);
  return [
    t(`finder.message.heading.${tradeDirection}`, { name, time }),
    ...describeLines(offer, language, t),
    address,
    phone,
  ].join('\n');
}
