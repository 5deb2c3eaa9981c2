import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShopFilter, shopFilterChanged } from './finderSlice';

export function OpenNowChip(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOpenNowOnly } = useAppSelector(selectShopFilter);
  return (
    <Chip
      role="checkbox"
      icon={isOpenNowOnly ? 'checkmark-circle' : 'time-outline'}
      label={t('shop.openNow')}
      isSelected={isOpenNowOnly}
      onPress={() => dispatch(shopFilterChanged({ isOpenNowOnly: !isOpenNowOnly }))}
    />
  );
}
