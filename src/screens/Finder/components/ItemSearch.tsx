import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Instrument } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { TextButton } from '../../../components/TextButton';
import { AMOUNT_RULES, isValidAmount } from '../../../modules/finder/amountRules';
import { spendBudget } from '../../../modules/finder/budget';
import { budgetModeChanged, finderItemChanged } from '../../../modules/finder/finderSlice';
import { rankItemOffers } from '../../../modules/finder/offers';
import { AmountPresets } from '../../../modules/money/AmountPresets';
import { findBestQuote, getBestQuote } from '../../../modules/quotes/rankQuotes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { RADIUS } from '../../../theme/layout';
import { useFinderQuotes } from '../useFinderQuotes';
import { BestOfferCard } from './BestOfferCard';
import { BudgetFields, BudgetPurchase, BudgetShortfall } from './BudgetViews';
import { FilterChips } from './FilterChips';
import { ItemField } from './ItemField';
import { NoOfferState } from './NoOfferState';
import { OfferList } from './OfferList';
import { SearchCardFooter } from './SearchCardFooter';

export interface SearchItem {
  instrument: Instrument;
  amount: number | null;
}

/** The search for one instrument, by quantity or by budget. */
export function ItemSearch({ instrument, amount: typedAmount }: SearchItem): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { quoteLists, status, rankingOptions } = useFinderQuotes([instrument.code]);
  const quotes = quoteLists.flat();
  const isBuying = rankingOptions.tradeDirection === 'buy';
  const isBudgetMode = useAppSelector((state) => state.finder.isBudgetMode) && isBuying;
  const budget = useAppSelector((state) => state.finder.budget);

  // A budget sets the amount at the best price; the other shops are compared on that amount.
  const bestPrice = findBestQuote(quotes, rankingOptions)?.sell;
  const budgetResult =
    isBudgetMode && budget && bestPrice ? spendBudget(budget, bestPrice, instrument.unit) : null;
  const purchase = budgetResult && 'amount' in budgetResult ? budgetResult : null;
  const amount = isBudgetMode ? (purchase?.amount ?? null) : typedAmount;
  const isValid = isValidAmount(amount, instrument.unit);
  const offers = isValid ? rankItemOffers({ instrument, amount, quotes }, rankingOptions) : [];
  const bestOffer = getBestQuote(offers);

  function renderResult(): ReactElement {
    if (budget && budgetResult && 'missingTotal' in budgetResult)
      return (
        <BudgetShortfall
          instrument={instrument}
          budget={budget}
          missingTotal={budgetResult.missingTotal}
        />
      );
    if (!bestOffer)
      return (
        <NoOfferState hasValidInput={isBudgetMode ? Boolean(budget) : isValid} status={status} />
      );
    return (
      <BestOfferCard offer={bestOffer} offers={offers}>
        {purchase && <BudgetPurchase instrument={instrument} {...purchase} />}
      </BestOfferCard>
    );
  }

  return (
    <OfferList offers={offers}>
      <Card style={{ borderRadius: RADIUS.panel }}>
        {isBudgetMode ? (
          <BudgetFields instrument={instrument} budget={budget} />
        ) : (
          <>
            <ItemField index={0} instrument={instrument} amount={typedAmount} />
            <AmountPresets
              presets={AMOUNT_RULES[instrument.unit].presets}
              amount={typedAmount}
              onSelect={(preset) =>
                dispatch(
                  finderItemChanged({
                    index: 0,
                    item: { instrumentCode: instrument.code, amount: preset },
                  }),
                )
              }
            />
          </>
        )}
        <SearchCardFooter>
          {isBuying && (
            <TextButton
              color="textSecondary"
              label={t(isBudgetMode ? 'budget.enterAmount' : 'budget.enterBudget')}
              trailingIcon="swap-horizontal"
              onPress={() => dispatch(budgetModeChanged(!isBudgetMode))}
            />
          )}
        </SearchCardFooter>
      </Card>
      <FilterChips />
      {renderResult()}
    </OfferList>
  );
}
