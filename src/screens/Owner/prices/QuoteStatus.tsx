import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type OwnerShop,
  type ShopQuote,
  useListInstrumentQuotesQuery,
} from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { joinDetails } from '../../../components/joinDetails';
import { usePollingWhileVisible } from '../../../modules/connection/usePollingWhileVisible';
import { isFreshAge, rankQuotes } from '../../../modules/quotes/rankQuotes';
import { useServerNow } from '../../../modules/time/clockSlice';
import { formatAge } from '../../../modules/time/timeFormat';

// Polled, because joining the socket rooms of up to 32 instruments would cost megabytes a minute.
const RANK_POLLING_INTERVAL_MS = 60_000;

/** Inline text: the quote's source and age, and the shop's rank among the sell prices. */
export function QuoteStatus({ shop, quote }: { shop: OwnerShop; quote: ShopQuote }): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const polling = usePollingWhileVisible(RANK_POLLING_INTERVAL_MS);
  const { data: allQuotes = [] } = useListInstrumentQuotesQuery(quote.instrumentCode, {
    ...polling,
    skip: shop.status !== 'active',
  });
  const rank =
    rankQuotes(allQuotes, { tradeDirection: 'buy', now }).findIndex(
      ({ shopId }) => shopId === shop.id,
    ) + 1;
  const isFresh = isFreshAge(now - Date.parse(quote.updatedAt));

  return (
    <>
      {joinDetails(t(`ownerPrices.source.${quote.source}`), formatAge(quote.updatedAt, now, t))}
      {!isFresh && (
        <AppText variant="captionStrong" color="negative">{`\n${t('shop.outdated')}`}</AppText>
      )}
      {isFresh && rank > 0 && (
        <AppText
          variant="captionStrong"
          color={rank === 1 ? 'positive' : 'textSecondary'}
        >{`\n${t('ownerPrices.rank', { rank })}`}</AppText>
      )}
    </>
  );
}
