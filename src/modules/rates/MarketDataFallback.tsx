import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/generated';
import { EmptyState, LoadErrorState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { useRefetch } from '../connection/refetchQueries';

/** The state of a screen that needs the catalogue or a rate and has none cached. */
export function MarketDataFallback(): ReactElement {
  const { t } = useTranslation();
  const refetch = useRefetch();
  const queries = [
    api.endpoints.listInstruments.useQueryState(),
    api.endpoints.listRates.useQueryState(),
  ];

  if (queries.some((query) => query.isError)) return <LoadErrorState onRetry={refetch} />;
  if (!queries.every((query) => query.isSuccess)) return <SkeletonRows rowCount={7} />;
  return (
    <EmptyState
      icon="stats-chart"
      title={t('market.noRatesTitle')}
      message={t('market.noRatesMessage')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
