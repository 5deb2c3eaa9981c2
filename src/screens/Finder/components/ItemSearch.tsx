import type { ReactElement } from 'react';

import type { Instrument } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { AMOUNT_RULES, isValidAmount } from '../../../modules/finder/amountRules';
import { finderItemChanged } from '../../../modules/finder/finderSlice';
import { rankItemOffers } from '../../../modules/finder/offers';
import { AmountPresets } from '../../../modules/money/AmountField';
import { getBestQuote } from '../../../modules/quotes/rankQuotes';
import { useAppDispatch } from '../../../store/hooks';
import { RADIUS } from '../../../theme/layout';
import { useFinderQuotes } from '../useFinderQuotes';
import { BestOfferCard } from './BestOfferCard';
import { FilterChips } from './FilterChips';
import { ItemField } from './ItemField';
import { NoOfferState } from './NoOfferState';
import { OfferList } from './OfferList';

interface ItemSearchProps {
  instrument: Instrument;
  amount: number | null;
}

export function ItemSearch({ instrument, amount }: ItemSearchProps): ReactElement {
  const dispatch = useAppDispatch();
  const { quoteLists, status, rankingOptions } = useFinderQuotes([instrument.code]);
  const isValid = isValidAmount(amount, instrument.unit);
  const offers = isValid
    ? rankItemOffers({ instrument, amount, quotes: quoteLists.flat() }, rankingOptions)
    : [];
  const bestOffer = getBestQuote(offers);

  return (
    <OfferList offers={offers}>
      <Card style={{ borderRadius: RADIUS.panel }}>
        <ItemField index={0} instrument={instrument} amount={amount} />
        <AmountPresets
          presets={AMOUNT_RULES[instrument.unit].presets}
          amount={amount}
          onSelect={(preset) =>
            dispatch(
              finderItemChanged({
                index: 0,
                item: { instrumentCode: instrument.code, amount: preset },
              }),
            )
          }
        />
      </Card>
      <FilterChips />
      {bestOffer ? (
        <BestOfferCard offer={bestOffer} offers={offers} />
      ) : (
        <NoOfferState hasValidInput={isValid} status={status} />
      )}
    </OfferList>
  );
}
