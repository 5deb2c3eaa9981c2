import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PollCategory, useListPollsQuery } from '../../api/generated';
import { Chip, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ConnectionBanner } from '../../modules/connection/ConnectionBanner';
import { LoadFallback } from '../../modules/connection/LoadFallback';
import { useRefetch } from '../../modules/connection/refetchQueries';
import { usePollingWhileVisible } from '../../modules/connection/usePollingWhileVisible';
import { PollCard } from './components/PollCard';

const POLL_CATEGORIES: PollCategory[] = ['currency', 'gold', 'event'];
const POLL_REFRESH_INTERVAL_MS = 30_000;

export function MarketPulseScreen(): ReactElement {
  const { t } = useTranslation();
  const refetch = useRefetch();
  const [selectedCategory, setSelectedCategory] = useState<PollCategory | null>(null);
  const { data: polls, isError } = useListPollsQuery(
    undefined,
    usePollingWhileVisible(POLL_REFRESH_INTERVAL_MS),
  );

  function renderPolls(): ReactNode {
    if (!polls) return <LoadFallback status={isError ? 'error' : 'loading'} />;
    if (polls.length === 0)
      return (
        <EmptyState
          icon="pulse"
          title={t('polls.emptyTitle')}
          message={t('polls.emptyMessage')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      );

    const categories = selectedCategory ? [selectedCategory] : POLL_CATEGORIES;
    const visiblePolls = categories.flatMap((category) =>
      polls.filter((poll) => poll.category === category),
    );
    if (visiblePolls.length > 0)
      return visiblePolls.map((poll) => <PollCard key={poll.id} poll={poll} />);
    return (
      <EmptyState
        icon="pulse"
        title={t('polls.emptyTitle')}
        message={t('polls.emptyCategoryMessage')}
        action={{ label: t('market.showAll'), onPress: () => setSelectedCategory(null) }}
      />
    );
  }

  return (
    <Screen title={t('polls.title')}>
      <ScrollContent onRefresh={refetch}>
        <ConnectionBanner />
        <ChipScroller>
          {[null, ...POLL_CATEGORIES].map((category) => (
            <Chip
              key={category ?? 'all'}
              label={t(category ? `polls.category.${category}` : 'common.all')}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ChipScroller>
        {renderPolls()}
      </ScrollContent>
    </Screen>
  );
}
