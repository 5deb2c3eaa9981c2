import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, isTransientError } from '../../../api/errors';
import { useGetCitySideQuery } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Icon } from '../../../components/Icon';
import { TextButton } from '../../../components/TextButton';
import { LocationNotice } from '../../../modules/location/LocationNotice';
import { locateDevice } from '../../../modules/location/locationSlice';
import { MapAttribution } from '../../../modules/map/MapAttribution';
import { parseUngroupedNumber } from '../../../modules/money/parseAmount';
import { parsePin, type ShopFormValues } from '../../../modules/owner/shopForm';
import { createMapPinUrls } from '../../../modules/shops/handOffUrls';
import { useHandOff } from '../../../modules/shops/useHandOff';
import {
  INITIAL_CAMERA,
  isWithinBounds,
  MAP_BOUNDS,
  type MapHandle,
  type MapMarker,
} from '../../../services/map';
import { useServices } from '../../../services/ServicesContext';
import type { Coordinates } from '../../../services/types';
import { useAppDispatch } from '../../../store/hooks';
import { GAP, layout, RADIUS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';

const PIN_ZOOM = 14;
const PIN_SIZE = 40;
const COORDINATE_DECIMALS = 6;

export function PinFields(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const handOff = useHandOff();
  const { MapView } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const { control, setValue, clearErrors, getValues } = useFormContext<ShopFormValues>();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const pin = parsePin({ lat, lng });
  const { currentData: side, error } = useGetCitySideQuery(pin ?? skipToken);
  const isRefused = pin !== null && error !== undefined && !isTransientError(error);

  function movePin(coordinates: Coordinates): void {
    setValue('lat', coordinates.lat.toFixed(COORDINATE_DECIMALS), { shouldDirty: true });
    setValue('lng', coordinates.lng.toFixed(COORDINATE_DECIMALS), { shouldDirty: true });
    clearErrors(['lat', 'lng']);
  }

  function centerMap(center: Coordinates | null): void {
    if (center && isWithinBounds(center, MAP_BOUNDS))
      mapRef.current?.moveCamera({ center, zoom: PIN_ZOOM });
  }

  async function movePinToDevice(): Promise<void> {
    const position = await dispatch(locateDevice({ shouldPrompt: true }));
    if (position) movePin(position);
    centerMap(position);
  }

  function validateCoordinate(text: unknown): true | string {
    if (parseUngroupedNumber(String(text)) === null) return t('owner.coordinateError');
    return !isRefused || t('owner.pinRefused');
  }

  const markers: MapMarker[] = pin
    ? [
        {
          key: 'pin',
          coordinates: pin,
          label: t('owner.pin'),
          content: <Icon name="location" size={PIN_SIZE} color="accent" />,
          size: { width: PIN_SIZE, height: PIN_SIZE },
          anchorY: 1,
          zIndex: 1,
        },
      ]
    : [];

  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        icon="locate"
        label={t('location.useLocation')}
        onPress={movePinToDevice}
      />
      <LocationNotice />
      {MapView && (
        <View style={styles.map}>
          <MapView
            ref={mapRef}
            initialCamera={pin ? { center: pin, zoom: PIN_ZOOM } : INITIAL_CAMERA}
            markers={markers}
            onPress={movePin}
          />
          <View style={styles.hint}>
            <Badge tone="neutral" label={t('owner.pinHint')} />
          </View>
          <MapAttribution bottom={4} />
        </View>
      )}
      {isRefused && (
        <Banner icon="alert-circle-outline" tone="negative" message={getErrorMessage(error, t)} />
      )}
      <View style={styles.coordinates}>
        {(['lat', 'lng'] as const).map((name) => (
          <View key={name} style={layout.fill}>
            <FormTextField
              control={control}
              name={name}
              rules={{ validate: validateCoordinate }}
              label={t(`owner.${name}`)}
              inputMode="decimal"
              maxLength={20}
              onEndEditing={() => centerMap(pin)}
            />
          </View>
        ))}
      </View>
      {pin && side && (
        <View style={layout.splitRow}>
          <Badge tone="positive" icon="checkmark-circle" label={t(`shop.side.${side}`)} />
          <TextButton
            label={t('owner.checkInMaps')}
            trailingIcon="open-outline"
            onPress={() =>
              handOff(createMapPinUrls(pin, getValues('name')), t('shop.directionsError'))
            }
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    height: 210,
    borderRadius: RADIUS.card,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
  hint: { position: 'absolute', top: 8, left: 8, pointerEvents: 'none' },
  coordinates: { flexDirection: 'row', gap: GAP },
}));
