import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '../../../components/GroupedList';
import { joinDetails } from '../../../components/joinDetails';
import { ConnectionBanner } from '../../../modules/connection/ConnectionBanner';
import { useRefetch } from '../../../modules/connection/refetchQueries';
import { findNearestOffer, type Offer } from '../../../modules/finder/offers';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { TradeDirectionToggle } from '../../../modules/preferences/TradeDirectionToggle';
import { getBestQuote } from '../../../modules/quotes/rankQuotes';
import { ShopQuoteRow } from '../../../modules/quotes/ShopQuoteRow';
import { isShopOpen } from '../../../modules/shops/openingHours';
import { useServerNow } from '../../../modules/time/clockSlice';

/** The Finder's scrolling body: the direction toggle, `children`, then every offer but the best. */
export function OfferList({
  offers,
  children,
}: PropsWithChildren<{ offers: Offer[] }>): ReactElement {
  const { t } = useTranslation();
  const { formatLira } = useNumberFormat();
  const refetch = useRefetch();
  const now = new Date(useServerNow());

  const freshOffers = offers.filter((offer) => offer.isFresh);
  const bestOffer = getBestQuote(offers);
  const bestOpenOffer = freshOffers.find((offer) => isShopOpen(offer.shop.hours, now));
  const nearestOffer = findNearestOffer(freshOffers);
  const rows = offers
    .map((offer, index) => ({ offer, rank: index + 1 }))
    .filter(({ offer }) => offer !== bestOffer)
    // When the best shop is closed, the best open one goes directly beneath it.
    .sort(
      (left, right) =>
        Number(right.offer === bestOpenOffer) - Number(left.offer === bestOpenOffer) ||
        left.rank - right.rank,
    );

  return (
    <GroupedList
      items={rows}
      getKey={({ offer }) => offer.shop.id}
      onRefresh={refetch}
      renderRow={({ offer, rank }) => (
        <ShopQuoteRow
          quote={{ ...offer, price: offer.total }}
          rank={rank}
          detail={
            offer.lines.length > 1
              ? offer.lines.map((line) => formatLira(line.total)).join(' + ')
              : undefined
          }
          bestPrice={bestOffer?.total ?? offer.total}
          formatPrice={formatLira}
          tag={
            joinDetails(
              offer === bestOpenOffer && t('finder.bestOpen'),
              offer === nearestOffer && t('shop.nearest'),
            ) || undefined
          }
        />
      )}
    >
      <ConnectionBanner note={t('finder.staleWarning')} />
      <TradeDirectionToggle />
      {children}
    </GroupedList>
  );
}
