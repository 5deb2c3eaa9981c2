import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnerShop, ShopQuote } from '../../../api/generated';
import { Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { joinDetails } from '../../../components/joinDetails';
import { QUOTE_MAX_AGE_MS } from '../../../modules/quotes/rankQuotes';
import { useServerNow } from '../../../modules/time/clockSlice';
import { AutopilotCard } from '../autopilot/AutopilotCard';
import { OwnerInstrumentSections } from './OwnerInstrumentSections';
import { PriceTableRow } from './PriceTableRow';
import type { PriceEditor } from './usePriceEditor';

const STALE_WARNING_MS = 10 * 60_000;

interface PriceTableProps {
  shop: OwnerShop;
  editor: PriceEditor;
}

function StaleWarning({ shop, editor }: PriceTableProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useServerNow();
  const getRemainingMs = (quote: ShopQuote): number =>
    Date.parse(quote.updatedAt) + QUOTE_MAX_AGE_MS - now;
  // A row that is being edited is left out: confirming it would republish its old price.
  const ageingQuotes = shop.quotes.filter(
    (quote) =>
      quote.source === 'manual' &&
      !editor.draftsByCode[quote.instrumentCode] &&
      getRemainingMs(quote) <= STALE_WARNING_MS,
  );
  const count = ageingQuotes.length;
  if (count === 0) return null;

  const minutes = Math.ceil(Math.min(...ageingQuotes.map(getRemainingMs)) / 60_000);
  return (
    <Banner
      icon="time-outline"
      message={
        minutes > 0
          ? t('ownerPrices.ageing', { count, minutes })
          : t('ownerPrices.stale', { count })
      }
      action={{
        label: t('ownerPrices.confirm'),
        onPress: () => editor.confirmQuotes(ageingQuotes),
      }}
    />
  );
}

export function PriceTable({ shop, editor }: PriceTableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AutopilotCard shop={shop} />
      <StaleWarning shop={shop} editor={editor} />
      <Caption>{t('ownerPrices.hint')}</Caption>
      <OwnerInstrumentSections
        shopType={shop.type}
        headerAccessory={
          <Caption>{joinDetails(t('market.side.buy'), t('market.side.sell'))}</Caption>
        }
        renderRow={(instrument) => (
          <PriceTableRow shop={shop} instrument={instrument} editor={editor} />
        )}
      />
    </>
  );
}
