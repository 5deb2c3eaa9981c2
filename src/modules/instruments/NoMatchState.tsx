import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function NoMatchState({
  query,
  onClear,
}: {
  query: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('market.noMatchTitle')}
      message={t('market.noMatchMessage', { query })}
      action={{ label: t('market.showAll'), onPress: onClear }}
    />
  );
}
