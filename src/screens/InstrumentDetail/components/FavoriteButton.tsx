import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { favoriteToggled } from '../../../modules/preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function FavoriteButton({ instrumentCode }: { instrumentCode: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) =>
    state.preferences.favoriteCodes.includes(instrumentCode),
  );

  function handlePress(): void {
    playSelectionHaptic();
    dispatch(favoriteToggled(instrumentCode));
  }

  return isFavorite ? (
    <IconButton
      icon="heart"
      color="accent"
      label={t('instrumentDetail.removeFavorite')}
      onPress={handlePress}
    />
  ) : (
    <IconButton
      icon="heart-outline"
      label={t('instrumentDetail.addFavorite')}
      onPress={handlePress}
    />
  );
}
