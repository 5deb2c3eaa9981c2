import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppDispatch } from '../../store/hooks';
import { TRADE_DIRECTIONS } from '../money/tradeDirection';
import { tradeDirectionChanged, useTradeDirection } from './preferencesSlice';

export function TradeDirectionToggle(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tradeDirection = useTradeDirection();
  return (
    <SegmentedControl
      options={TRADE_DIRECTIONS.map((value) => ({ value, label: t(`market.direction.${value}`) }))}
      selectedValue={tradeDirection}
      onSelect={(value) => dispatch(tradeDirectionChanged(value))}
    />
  );
}
