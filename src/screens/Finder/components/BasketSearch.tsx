import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useLanguage } from '../../../i18n/useLanguage';
import { isValidAmount } from '../../../modules/finder/amountRules';
import { type BasketResult, evaluateBasket } from '../../../modules/finder/basket';
import { finderItemsReplaced } from '../../../modules/finder/finderSlice';
import { getInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { RADIUS } from '../../../theme/layout';
import { useFinderQuotes } from '../useFinderQuotes';
import { BestOfferCard } from './BestOfferCard';
import { FilterChips } from './FilterChips';
import { ItemField } from './ItemField';
import type { SearchItem } from './ItemSearch';
import { NoOfferState } from './NoOfferState';
import { OfferLineRow } from './OfferLineRow';
import { OfferList } from './OfferList';
import { SearchCardFooter } from './SearchCardFooter';
import { SplitCard } from './SplitCard';

function BasketFields({ items }: { items: SearchItem[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const storedItems = useAppSelector((state) => state.finder.items);
  const codes = items.map(({ instrument }) => instrument.code);
  return (
    <Card style={{ borderRadius: RADIUS.panel }}>
      {items.map(({ instrument, amount }, index) => (
        <ItemField
          key={instrument.code}
          index={index}
          instrument={instrument}
          amount={amount}
          basketCodes={codes}
        >
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('basket.removeItem', {
              name: getInstrumentLabels(instrument, language, t).name,
            })}
            onPress={() =>
              dispatch(
                finderItemsReplaced(
                  storedItems.filter(({ instrumentCode }) => instrumentCode !== instrument.code),
                ),
              )
            }
          />
        </ItemField>
      ))}
      <SearchCardFooter />
    </Card>
  );
}

function CoverageNotice({
  basket: { unquotedInstruments, uncoveredInstruments },
}: {
  basket: BasketResult;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasUnquotedItems = unquotedInstruments.length > 0;
  const names = (hasUnquotedItems ? unquotedInstruments : uncoveredInstruments)
    .map((instrument) => getInstrumentLabels(instrument, language, t).name)
    .join(', ');
  return (
    <Banner
      icon="information-circle-outline"
      message={t(hasUnquotedItems ? 'basket.unquoted' : 'basket.uncovered', { names })}
    />
  );
}

export function BasketSearch({ items }: { items: SearchItem[] }): ReactElement {
  const { quoteLists, status, rankingOptions } = useFinderQuotes(
    items.map(({ instrument }) => instrument.code),
  );
  const quotedItems = items.flatMap(({ instrument, amount }, index) =>
    isValidAmount(amount, instrument.unit)
      ? { instrument, amount, quotes: quoteLists[index] ?? [] }
      : [],
  );
  const hasValidInput = quotedItems.length === items.length;
  const basket =
    hasValidInput && status === 'ready' ? evaluateBasket(quotedItems, rankingOptions) : null;
  const offers = basket?.offers ?? [];
  const [bestOffer] = offers;

  return (
    <OfferList offers={offers}>
      <BasketFields items={items} />
      <FilterChips />
      {basket && basket.splitOffers.length > 0 ? (
        <>
          {bestOffer ? (
            <BestOfferCard offer={bestOffer} offers={offers}>
              {bestOffer.lines.map((line) => (
                <OfferLineRow key={line.instrument.code} line={line} />
              ))}
            </BestOfferCard>
          ) : (
            <CoverageNotice basket={basket} />
          )}
          <SplitCard basket={basket} />
        </>
      ) : (
        <NoOfferState hasValidInput={hasValidInput} status={status} />
      )}
    </OfferList>
  );
}
