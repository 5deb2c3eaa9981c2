import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { LoadFallback } from '../connection/LoadFallback';
import { useRefetch } from '../connection/refetchQueries';

/** The state of a screen that needs the catalogue or a rate and has none cached. */
export function MarketDataFallback(): ReactElement {
  const { t } = useTranslation();
  const refetch = useRefetch();
  const queries = [
    api.endpoints.listInstruments.useQueryState(),
    api.endpoints.listRates.useQueryState(),
  ];

  if (queries.some((query) => query.isError)) return <LoadFallback status="error" />;
  if (!queries.every((query) => query.isSuccess)) return <LoadFallback status="loading" />;
  return (
    <EmptyState
      icon="stats-chart"
      title={t('market.noRatesTitle')}
      message={t('market.noRatesMessage')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

export function MarketDataFallbackScreen(screenProps: ComponentProps<typeof Screen>): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        <MarketDataFallback />
      </ScrollContent>
    </Screen>
  );
}
