import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadStatus } from '../../api/loadStatus';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { useRefetch } from './refetchQueries';

/** What a list shows while it has no data: a skeleton, or the error with a retry. */
export function LoadFallback({ status }: { status: Exclude<LoadStatus, 'ready'> }): ReactElement {
  const { t } = useTranslation();
  const refetch = useRefetch();
  if (status === 'loading') return <SkeletonRows rowCount={6} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadErrorTitle')}
      message={t('common.connectionError')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
