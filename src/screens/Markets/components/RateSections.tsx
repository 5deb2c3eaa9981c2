import type { ReactElement } from 'react';

import type { Instrument } from '../../../api/generated';
import { Caption } from '../../../components/AppText';
import { useLanguage } from '../../../i18n/useLanguage';
import { KindSections } from '../../../modules/instruments/KindSections';
import { selectLastRateTime } from '../../../modules/rates/ratesSlice';
import { useServerNow } from '../../../modules/time/clockSlice';
import { formatTimestamp } from '../../../modules/time/timeFormat';
import { useAppSelector } from '../../../store/hooks';
import { RateRow } from './RateRow';

function UpdateTime(): ReactElement {
  const lastRateTime = useAppSelector(selectLastRateTime);
  return (
    <Caption>{formatTimestamp(lastRateTime, useServerNow(), useLanguage(), 'HH:mm:ss')}</Caption>
  );
}

export function RateSections({ instruments }: { instruments: Instrument[] }): ReactElement {
  return (
    <KindSections
      instruments={instruments}
      headerAccessory={<UpdateTime />}
      renderRow={(instrument) => <RateRow instrument={instrument} />}
    />
  );
}
