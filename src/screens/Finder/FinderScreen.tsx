import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { useInstruments } from '../../modules/instruments/catalogueSlice';
import { MarketDataFallbackScreen } from '../../modules/rates/MarketDataFallback';
import { useAppSelector } from '../../store/hooks';
import { BasketSearch } from './components/BasketSearch';
import { ItemSearch } from './components/ItemSearch';

export function FinderScreen(): ReactElement {
  const { t } = useTranslation();
  const instruments = useInstruments();
  const items = useAppSelector((state) => state.finder.items).flatMap(
    ({ instrumentCode, amount }) => {
      const instrument = instruments.find(({ code }) => code === instrumentCode);
      return instrument ? { instrument, amount } : [];
    },
  );
  const [firstItem] = items;
  if (!firstItem) return <MarketDataFallbackScreen title={t('finder.title')} leading={null} />;

  return (
    <Screen title={t('finder.title')} leading={null}>
      {items.length > 1 ? <BasketSearch items={items} /> : <ItemSearch {...firstItem} />}
    </Screen>
  );
}
