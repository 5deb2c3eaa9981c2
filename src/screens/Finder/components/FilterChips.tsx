import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../../components/Chip';
import {
  FINDER_AREAS,
  type FinderArea,
  selectShopFilter,
  shopFilterChanged,
} from '../../../modules/finder/finderSlice';
import { OpenNowChip } from '../../../modules/finder/OpenNowChip';
import { LocationNotice } from '../../../modules/location/LocationNotice';
import { locateDevice } from '../../../modules/location/locationSlice';
import { usePermissionStatus } from '../../../modules/permissions/permissionsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const AREA_LABEL_KEYS = {
  all: 'common.all',
  nearby: 'finder.nearby',
  european: 'shop.side.european',
  anatolian: 'shop.side.anatolian',
} as const;

export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectShopFilter);
  const isLocationDenied = usePermissionStatus('location') === 'denied';

  function selectArea(area: FinderArea): void {
    dispatch(shopFilterChanged({ area }));
    if (area === 'nearby') void dispatch(locateDevice({ shouldPrompt: true }));
  }

  return (
    <>
      <ChipScroller>
        {FINDER_AREAS.map((area) => (
          <Chip
            key={area}
            label={t(AREA_LABEL_KEYS[area])}
            isSelected={area === filter.area}
            isDisabled={area === 'nearby' && isLocationDenied}
            onPress={() => selectArea(area)}
          />
        ))}
        <OpenNowChip />
      </ChipScroller>
      <LocationNotice />
    </>
  );
}
