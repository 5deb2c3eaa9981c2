import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { useAppSelector } from '../../store/hooks';
import type { PersistOptions } from '../../store/persistSlice';
import type { RootState } from '../../store/rootReducer';
import { isSignInFulfilled } from '../session/sessionSlice';
import { selectServerNow } from '../time/clockSlice';
import { isAdult } from './birthDate';

interface OnboardingState {
  /** ISO date. It leaves the phone only when the user creates an account. */
  birthDate: string | null;
  hasSeenWelcome: boolean;
}

const initialState: OnboardingState = { birthDate: null, hasSeenWelcome: false };

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    birthDateConfirmed(state, { payload }: PayloadAction<string>) {
      state.birthDate = payload;
    },
    guestModeChosen(state) {
      state.hasSeenWelcome = true;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isSignInFulfilled, (state) => {
      state.hasSeenWelcome = true;
    });
  },
});

export const { birthDateConfirmed, guestModeChosen } = onboardingSlice.actions;

export const onboardingPersistence: PersistOptions<OnboardingState> = {
  version: 1,
  fields: { birthDate: z.iso.date().nullable(), hasSeenWelcome: z.boolean() },
};

type OnboardingStep = 'ageGate' | 'welcome' | 'complete';

const selectOnboardingStep = createSelector(
  (state: RootState) => state.onboarding,
  selectServerNow,
  ({ birthDate, hasSeenWelcome }, now): OnboardingStep => {
    if (!birthDate || !isAdult(birthDate, now)) return 'ageGate';
    return hasSeenWelcome ? 'complete' : 'welcome';
  },
);

export function useOnboardingStep(): OnboardingStep {
  return useAppSelector(selectOnboardingStep);
}
