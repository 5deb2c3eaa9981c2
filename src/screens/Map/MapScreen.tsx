import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Instrument } from '../../api/generated';
import { Card } from '../../components/Card';
import { useBackHandler } from '../../components/useBackHandler';
import { selectShopFilter } from '../../modules/finder/finderSlice';
import { matchesShopFilter } from '../../modules/finder/matchesShopFilter';
import { useInstrument } from '../../modules/instruments/catalogueSlice';
import { InstrumentPicker } from '../../modules/instruments/InstrumentPicker';
import { TradeDirectionToggle } from '../../modules/preferences/TradeDirectionToggle';
import { useRankedQuotes } from '../../modules/quotes/useRankedQuotes';
import { MarketDataFallbackScreen } from '../../modules/rates/MarketDataFallback';
import { useServerNow } from '../../modules/time/clockSlice';
import { INITIAL_CAMERA, type MapViewport } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { GAP, layout, SCREEN_GUTTER } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { ShopList } from './components/ShopList';
import { ShopMap } from './components/ShopMap';

/** The shops that the list shows instead of the map: all of them, or those of one cluster. */
type ListScope = 'nearest' | string[];

interface ShopExplorerProps {
  instrument: Instrument;
  onSelectInstrument: (instrument: Instrument) => void;
}

function ShopExplorer({ instrument, onSelectInstrument }: ShopExplorerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const now = useServerNow();
  const isFocused = useIsFocused();
  const { isOpenNowOnly } = useAppSelector(selectShopFilter);
  const { rankedQuotes, status } = useRankedQuotes(instrument.code);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [listScope, setListScope] = useState<ListScope | null>(MapView ? null : 'nearest');
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const topInset = insets.top + toolbarHeight + 2 * GAP;

  const quotes = useMemo(() => {
    const date = new Date(now);
    return rankedQuotes.filter((quote) =>
      matchesShopFilter(quote, { area: 'all', isOpenNowOnly }, date),
    );
  }, [isOpenNowOnly, now, rankedQuotes]);

  useBackHandler(() => setListScope(null), isFocused && MapView !== null && listScope !== null);

  return (
    <View style={styles.screen}>
      {MapView && (
        <View aria-hidden={listScope !== null} style={layout.fill}>
          <ShopMap
            MapView={MapView}
            instrument={instrument}
            quotes={quotes}
            status={status}
            viewport={viewport}
            topInset={topInset}
            onViewportChange={setViewport}
            onOpenList={(shopIds) => setListScope(shopIds ?? 'nearest')}
          />
        </View>
      )}
      {listScope && (
        <View style={[StyleSheet.absoluteFill, styles.list, { paddingTop: topInset }]}>
          <ShopList
            instrument={instrument}
            quotes={quotes}
            status={status}
            mapCenter={(viewport ?? INITIAL_CAMERA).center}
            clusterShopIds={listScope === 'nearest' ? undefined : listScope}
            onShowMap={MapView ? () => setListScope(null) : undefined}
          />
        </View>
      )}
      <Card
        onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
        style={[styles.toolbar, { top: insets.top + GAP }]}
      >
        <InstrumentPicker instrument={instrument} onSelect={onSelectInstrument} />
        <View style={styles.toggle}>
          <TradeDirectionToggle />
        </View>
      </Card>
    </View>
  );
}

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const [instrumentCode, setInstrumentCode] = useState('USD');
  const instrument = useInstrument(instrumentCode);
  if (!instrument) return <MarketDataFallbackScreen title={t('tabs.Map')} leading={null} />;
  return (
    <ShopExplorer
      instrument={instrument}
      onSelectInstrument={({ code }) => setInstrumentCode(code)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mapLand },
  list: { backgroundColor: colors.background },
  toolbar: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    flexDirection: 'row',
    gap: 6,
    padding: 7,
    boxShadow: `0 2px 12px ${colors.shadowStrong}`,
  },
  toggle: { flexGrow: 1, flexBasis: 170 },
}));
