import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Instrument, ShopQuote } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { joinDetails } from '../../../components/joinDetails';
import { LoadFallback } from '../../../modules/connection/LoadFallback';
import { useInstruments } from '../../../modules/instruments/catalogueSlice';
import { InstrumentIdentity } from '../../../modules/instruments/InstrumentIdentity';
import { KindSections } from '../../../modules/instruments/KindSections';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { PRICE_SIDES } from '../../../modules/money/tradeDirection';
import { isFreshAge } from '../../../modules/quotes/rankQuotes';
import { useQuoteRooms } from '../../../modules/quotes/useQuoteRooms';
import { useServerNow } from '../../../modules/time/clockSlice';
import { formatAge } from '../../../modules/time/timeFormat';
import { layout } from '../../../theme/layout';

function PriceRow({
  instrument,
  quote,
}: {
  instrument: Instrument;
  quote: ShopQuote;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useNumberFormat();
  const now = useServerNow();
  const isFresh = isFreshAge(now - Date.parse(quote.updatedAt));
  return (
    <View accessible style={layout.listRow}>
      <InstrumentIdentity
        instrument={instrument}
        subtitle={joinDetails(formatAge(quote.updatedAt, now, t), !isFresh && t('shop.outdated'))}
      />
      <View style={layout.figures}>
        {PRICE_SIDES.map((side) => {
          const price = formatPrice(quote[side], instrument.kind);
          return (
            <AppText
              key={side}
              aria-label={`${t(`market.side.${side}`)} ${price}`}
              variant="bodyStrong"
              color={isFresh ? 'text' : 'textSecondary'}
              align="right"
              style={styles.price}
            >
              {price}
            </AppText>
          );
        })}
      </View>
    </View>
  );
}

export function ShopPrices({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation();
  const instruments = useInstruments();
  const { snapshots, status } = useQuoteRooms('shop', [shopId]);
  const quotesByCode = new Map(snapshots[0]?.quotes.map((quote) => [quote.instrumentCode, quote]));

  if (status !== 'ready') return <LoadFallback status={status} />;
  if (quotesByCode.size === 0)
    return <Banner icon="pricetag-outline" tone="neutral" message={t('shop.noPricesMessage')} />;
  return (
    <KindSections
      instruments={instruments.filter(({ code }) => quotesByCode.has(code))}
      headerAccessory={<Caption>{t('shop.priceColumns')}</Caption>}
      renderRow={(instrument) => {
        const quote = quotesByCode.get(instrument.code);
        return quote && <PriceRow instrument={instrument} quote={quote} />;
      }}
    />
  );
}

const styles = StyleSheet.create({ price: { minWidth: 72 } });
