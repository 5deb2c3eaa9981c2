import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { api, type User } from '../../api/generated';
import { createI18n } from '../../i18n/createI18n';
import { type Language, LANGUAGES } from '../../i18n/language';
import { useAppSelector } from '../../store/hooks';
import type { PersistOptions } from '../../store/persistSlice';
import type { RootState } from '../../store/rootReducer';
import { THEME_PREFERENCES, type ThemePreference } from '../../theme/colors';
import { TRADE_DIRECTIONS, type TradeDirection } from '../money/tradeDirection';
import { isSignInFulfilled } from '../session/sessionSlice';

interface PreferencesState {
  language: Language;
  theme: ThemePreference;
  tradeDirection: TradeDirection;
  favoriteCodes: string[];
  isCrashReportingEnabled: boolean;
  isPushEnabled: boolean;
  /** The language or the theme has changed since the account last stored them. */
  hasUnsentChanges: boolean;
}

function applyAccountPreferences(state: PreferencesState, user: User): void {
  state.language = user.locale;
  state.theme = user.theme;
  state.hasUnsentChanges = false;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en',
    theme: 'system',
    tradeDirection: 'buy',
    favoriteCodes: [],
    isCrashReportingEnabled: false,
    isPushEnabled: true,
    hasUnsentChanges: false,
  }),
  reducers: {
    languageChanged(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
      state.hasUnsentChanges = true;
    },
    themeChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
      state.hasUnsentChanges = true;
    },
    pushPreferenceChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPushEnabled = payload;
    },
    crashReportingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isCrashReportingEnabled = payload;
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
  extraReducers(builder) {
    builder.addMatcher(isSignInFulfilled, (state, { payload }) =>
      applyAccountPreferences(state, payload.user),
    );
    builder.addMatcher(api.endpoints.getProfile.matchFulfilled, (state, { payload }) => {
      if (!state.hasUnsentChanges) applyAccountPreferences(state, payload);
    });
    builder.addMatcher(api.endpoints.updatePreferences.matchFulfilled, (state, { payload }) => {
      state.hasUnsentChanges = payload.locale !== state.language || payload.theme !== state.theme;
    });
  },
});

export const {
  languageChanged,
  themeChanged,
  tradeDirectionChanged,
  favoriteToggled,
  crashReportingChanged,
  pushPreferenceChanged,
} = preferencesSlice.actions;

export const preferencesPersistence: PersistOptions<PreferencesState> = {
  version: 1,
  fields: {
    language: z.enum(LANGUAGES),
    theme: z.enum(THEME_PREFERENCES),
    tradeDirection: z.enum(TRADE_DIRECTIONS),
    favoriteCodes: z.array(z.string()),
    isCrashReportingEnabled: z.boolean(),
    isPushEnabled: z.boolean(),
    hasUnsentChanges: z.boolean(),
  },
};

export function useTradeDirection(): TradeDirection {
  return useAppSelector((state) => state.preferences.tradeDirection);
}

/** For text that is produced outside a component. */
export const selectTranslator = createSelector(
  (state: RootState) => state.preferences.language,
  (language): TFunction => createI18n(language).t,
);
