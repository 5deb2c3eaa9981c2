import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Instrument } from '../../api/generated';
import type { LoadStatus } from '../../api/loadStatus';
import { EmptyState } from '../../components/EmptyState';
import { LoadFallback } from '../connection/LoadFallback';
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

  if (status !== 'ready') return <LoadFallback status={status} />;
  return (
    <EmptyState
      icon="storefront"
      title={t('shop.noQuotesTitle')}
      message={t('shop.noQuotesMessage', { name })}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
