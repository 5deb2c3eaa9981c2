import { type ComponentType, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Instrument } from '../../../api/generated';
import type { LoadStatus } from '../../../api/loadStatus';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/Toast';
import { useBottomInset } from '../../../components/useBottomInset';
import { ConnectionBanner } from '../../../modules/connection/ConnectionBanner';
import { useRefetch } from '../../../modules/connection/refetchQueries';
import { OpenNowChip } from '../../../modules/finder/OpenNowChip';
import { LocationNotice } from '../../../modules/location/LocationNotice';
import { locateDevice } from '../../../modules/location/locationSlice';
import type { QuoteCluster } from '../../../modules/map/clusterQuotes';
import { MapAttribution } from '../../../modules/map/MapAttribution';
import type { RankedQuote } from '../../../modules/quotes/locateQuotes';
import {
  INITIAL_CAMERA,
  isWithinBounds,
  MAP_BOUNDS,
  type MapHandle,
  type MapViewport,
  type MapViewProps,
} from '../../../services/map';
import { useAppDispatch } from '../../../store/hooks';
import { GAP, layout, SCREEN_GUTTER } from '../../../theme/layout';
import { useMapContent } from '../useMapContent';
import { useMarkers } from '../useMarkers';
import { ShopSheet } from './ShopSheet';

const LOCATE_ZOOM = 14;

interface ShopMapProps {
  MapView: ComponentType<MapViewProps>;
  instrument: Instrument;
  quotes: RankedQuote[];
  status: LoadStatus;
  viewport: MapViewport | null;
  /** The height that the toolbar covers. */
  topInset: number;
  onViewportChange: (viewport: MapViewport) => void;
  /** Called with the shops of a cluster that cannot split, or without any for the whole list. */
  onOpenList: (shopIds?: string[]) => void;
}

export function ShopMap({
  MapView,
  instrument,
  quotes,
  status,
  viewport,
  topInset,
  onViewportChange,
  onOpenList,
}: ShopMapProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const mapRef = useRef<MapHandle>(null);
  const [selectedShopId, setSelectedShopId] = useState<string | null>(null);
  const [hasLocateFailed, setHasLocateFailed] = useState(false);
  const content = useMapContent(quotes, viewport, { top: topInset, bottom: bottomInset });
  const selectedQuote = quotes.find((quote) => quote.shopId === selectedShopId);

  function handleClusterPress({ coordinates, expansionZoom, shopIds }: QuoteCluster): void {
    setSelectedShopId(null);
    if (expansionZoom === null) onOpenList(shopIds);
    else mapRef.current?.moveCamera({ center: coordinates, zoom: expansionZoom });
  }

  async function handleLocate(): Promise<void> {
    const position = await dispatch(locateDevice({ shouldPrompt: true }));
    setHasLocateFailed(!position);
    if (!position) return;
    if (isWithinBounds(position, MAP_BOUNDS))
      mapRef.current?.moveCamera({ center: position, zoom: LOCATE_ZOOM });
    else showToast({ kind: 'error', message: t('map.outsideIstanbul') });
  }

  const markers = useMarkers({
    content,
    kind: instrument.kind,
    selectedShopId,
    onPinPress: setSelectedShopId,
    onClusterPress: handleClusterPress,
  });

  return (
    <>
      <MapView
        ref={mapRef}
        initialCamera={INITIAL_CAMERA}
        markers={markers}
        onViewportChange={onViewportChange}
        onPress={() => setSelectedShopId(null)}
      />
      <View style={[styles.overlay, { top: topInset }]}>
        <ConnectionBanner />
        {hasLocateFailed && <LocationNotice />}
        {quotes.length === 0 && <NoPinsBanner status={status} />}
        <View style={styles.controls}>
          <View>
            <OpenNowChip />
          </View>
          <View style={layout.stack}>
            <IconButton
              variant="floating"
              icon="locate"
              label={t('map.locate')}
              onPress={handleLocate}
            />
            <IconButton
              variant="floating"
              icon="list"
              label={t('map.showList')}
              onPress={() => onOpenList()}
            />
          </View>
        </View>
      </View>
      <MapAttribution bottom={bottomInset - GAP} />
      {selectedQuote && (
        <ShopSheet
          quote={selectedQuote}
          kind={instrument.kind}
          isBest={selectedQuote === content.bestQuote}
          onClose={() => setSelectedShopId(null)}
        />
      )}
    </>
  );
}

function NoPinsBanner({ status }: { status: LoadStatus }): ReactElement {
  const { t } = useTranslation();
  const refetch = useRefetch();
  if (status === 'loading')
    return <Banner icon="hourglass-outline" tone="neutral" message={t('common.loading')} />;
  if (status === 'ready')
    return <Banner icon="storefront-outline" tone="neutral" message={t('map.noShops')} />;
  return (
    <Banner
      icon="alert-circle-outline"
      message={t('common.loadErrorTitle')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    gap: GAP,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
