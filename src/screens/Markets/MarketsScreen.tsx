import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { Wordmark } from '../../components/Wordmark';
import { ConnectionBanner } from '../../modules/connection/ConnectionBanner';
import { useRefetch } from '../../modules/connection/refetchQueries';
import { useInstruments } from '../../modules/instruments/catalogueSlice';
import { NoMatchState } from '../../modules/instruments/NoMatchState';
import { searchInstruments } from '../../modules/instruments/searchInstruments';
import { TradeDirectionToggle } from '../../modules/preferences/TradeDirectionToggle';
import { MarketDataFallback } from '../../modules/rates/MarketDataFallback';
import { selectLastRateTime } from '../../modules/rates/ratesSlice';
import { useAppSelector } from '../../store/hooks';
import { GAP, layout } from '../../theme/layout';
import { HighlightCards } from './components/HighlightCards';
import { LiveIndicator } from './components/LiveIndicator';
import { RateSections } from './components/RateSections';

const FILTERS = [
  { value: 'all', labelKey: 'common.all' },
  { value: 'favorites', labelKey: 'market.favorites' },
  { value: 'currency', labelKey: 'market.kind.currency' },
  { value: 'gold', labelKey: 'market.kind.gold' },
] as const;

export function MarketsScreen(): ReactElement {
  const { t } = useTranslation();
  const refetch = useRefetch();
  const instruments = useInstruments();
  const hasRates = useAppSelector((state) => selectLastRateTime(state) > 0);
  const favoriteCodes = useAppSelector((state) => state.preferences.favoriteCodes);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]['value']>('all');
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  function renderSearchResults(searchQuery: string): ReactElement {
    const matches = searchInstruments(instruments, searchQuery);
    return matches.length > 0 ? (
      <RateSections instruments={matches} />
    ) : (
      <NoMatchState query={searchQuery} onClear={() => setQuery(null)} />
    );
  }

  function renderOverview(): ReactElement {
    const matches = instruments.filter(({ code, kind }) =>
      filter === 'favorites' ? favoriteCodes.includes(code) : filter === 'all' || filter === kind,
    );
    return (
      <>
        <HighlightCards />
        <ChipScroller>
          {FILTERS.map(({ value, labelKey }) => (
            <Chip
              key={value}
              label={t(labelKey)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipScroller>
        <RateSections instruments={matches} />
        {matches.length === 0 && (
          <EmptyState
            icon="heart"
            title={t('market.noFavoritesTitle')}
            message={t('market.noFavoritesMessage')}
            action={{ label: t('market.showAll'), onPress: () => setFilter('all') }}
          />
        )}
      </>
    );
  }

  function renderRates(): ReactElement {
    if (!hasRates || instruments.length === 0) return <MarketDataFallback />;
    return isSearching ? renderSearchResults(query) : renderOverview();
  }

  return (
    <Screen
      title={<Wordmark />}
      leading={<LiveIndicator />}
      trailing={
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={t(isSearching ? 'market.closeSearch' : 'market.search')}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      }
    >
      <View style={[layout.gutter, layout.stack, { paddingBottom: GAP }]}>
        <ConnectionBanner />
        {isSearching ? (
          <SearchField
            autoFocus
            placeholder={t('market.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        ) : (
          <TradeDirectionToggle />
        )}
      </View>
      <ScrollContent onRefresh={refetch}>{renderRates()}</ScrollContent>
    </Screen>
  );
}
