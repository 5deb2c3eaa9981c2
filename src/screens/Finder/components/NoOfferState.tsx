import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { LoadStatus } from '../../../api/loadStatus';
import { EmptyState } from '../../../components/EmptyState';
import { LoadFallback } from '../../../modules/connection/LoadFallback';
import { useRefetch } from '../../../modules/connection/refetchQueries';
import {
  selectShopFilter,
  shopFilterChanged,
  WIDEST_FILTER,
} from '../../../modules/finder/finderSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface NoOfferStateProps {
  hasValidInput: boolean;
  status: LoadStatus;
}

/** Says why there is no best shop, and what the user can do about it. */
export function NoOfferState({ hasValidInput, status }: NoOfferStateProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refetch = useRefetch();
  const isFiltered = !shallowEqual(useAppSelector(selectShopFilter), WIDEST_FILTER);

  if (!hasValidInput)
    return (
      <EmptyState
        icon="calculator"
        title={t('finder.enterAmountTitle')}
        message={t('finder.enterAmountMessage')}
      />
    );
  if (status !== 'ready') return <LoadFallback status={status} />;

  const action = isFiltered
    ? { label: t('finder.widenFilter'), onPress: () => dispatch(shopFilterChanged(WIDEST_FILTER)) }
    : { label: t('common.retry'), onPress: refetch };
  return (
    <EmptyState
      icon="time"
      title={t('finder.noFreshTitle')}
      message={t(isFiltered ? 'finder.noFreshInFilterMessage' : 'finder.noFreshMessage')}
      action={action}
    />
  );
}
