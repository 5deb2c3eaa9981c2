import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { type Language, LANGUAGES } from '../../i18n/language';
import { useAppSelector } from '../../store/hooks';
import type { PersistOptions } from '../../store/persistSlice';
import { TRADE_DIRECTIONS, type TradeDirection } from '../money/tradeDirection';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface PreferencesState {
  language: Language;
  theme: ThemePreference;
  tradeDirection: TradeDirection;
  favoriteCodes: string[];
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en',
    theme: 'system',
    tradeDirection: 'buy',
    favoriteCodes: [],
  }),
  reducers: {
    languageChanged(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    themeChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    tradeDirectionChanged(state, { payload }: PayloadAction<TradeDirection>) {
      state.tradeDirection = payload;
    },
    favoriteToggled(state, { payload: instrumentCode }: PayloadAction<string>) {
      const index = state.favoriteCodes.indexOf(instrumentCode);
      if (index === -1) state.favoriteCodes.push(instrumentCode);
      else state.favoriteCodes.splice(index, 1);
    },
  },
});

export const { languageChanged, themeChanged, tradeDirectionChanged, favoriteToggled } =
  preferencesSlice.actions;

export const preferencesPersistence: PersistOptions<PreferencesState> = {
  version: 1,
  fields: {
    language: z.enum(LANGUAGES),
    theme: z.enum(THEME_PREFERENCES),
    tradeDirection: z.enum(TRADE_DIRECTIONS),
    favoriteCodes: z.array(z.string()),
  },
};

export function useTradeDirection(): TradeDirection {
  return useAppSelector((state) => state.preferences.tradeDirection);
}
