import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useInstrument } from '../../modules/instruments/catalogueSlice';
import { MarketDataFallback } from '../../modules/rates/MarketDataFallback';
import { useAppSelector } from '../../store/hooks';
import { ItemSearch } from './components/ItemSearch';

export function FinderScreen(): ReactElement {
  const { t } = useTranslation();
  const item = useAppSelector((state) => state.finder.items[0]);
  const instrument = useInstrument(item?.instrumentCode ?? '');
  return (
    <Screen title={t('finder.title')} leading={null}>
      {item && instrument ? (
        <ItemSearch instrument={instrument} amount={item.amount} />
      ) : (
        <ScrollContent>
          <MarketDataFallback />
        </ScrollContent>
      )}
    </Screen>
  );
}
