import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShopType } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { useInstruments } from '../../../modules/instruments/catalogueSlice';
import { KindSections } from '../../../modules/instruments/KindSections';

interface OwnerInstrumentSectionsProps extends Pick<
  ComponentProps<typeof KindSections>,
  'renderRow' | 'headerAccessory'
> {
  shopType: ShopType;
}

/** Every instrument. A jeweler's list opens on gold, because trading currency needs a licence. */
export function OwnerInstrumentSections({
  shopType,
  ...sectionProps
}: OwnerInstrumentSectionsProps): ReactElement {
  const { t } = useTranslation();
  const instruments = useInstruments();
  if (shopType === 'exchange') return <KindSections {...sectionProps} instruments={instruments} />;
  return (
    <KindSections
      {...sectionProps}
      instruments={instruments}
      kinds={['gold', 'currency']}
      notes={{ currency: <Banner icon="warning-outline" message={t('ownerPrices.licenceNote')} /> }}
    />
  );
}
