import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Instrument } from '../../api/generated';
import type { LoadStatus } from '../../api/loadStatus';
import { EmptyState, LoadErrorState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { useRefetch } from '../connection/refetchQueries';
import { useInstrumentLabels } from '../instruments/instrumentLabels';

interface QuotesFallbackProps {
  status: LoadStatus;
  instrument: Instrument;
}

/** The state of a ranking that has no rows: loading, failed or empty. */
export function QuotesFallback({ status, instrument }: QuotesFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useInstrumentLabels(instrument);
  const refetch = useRefetch();

  if (status === 'loading') return <SkeletonRows rowCount={4} />;
  if (status === 'error') return <LoadErrorState onRetry={refetch} />;
  return (
    <EmptyState
      icon="storefront"
      title={t('shop.noQuotesTitle')}
      message={t('shop.noQuotesMessage', { name })}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
