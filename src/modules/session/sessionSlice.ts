import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { tokenRejected } from '../../api/baseApi';
import { api, type SignInResult, type User } from '../../api/generated';
import { LANGUAGES } from '../../i18n/language';
import { useAppSelector } from '../../store/hooks';
import type { PersistOptions } from '../../store/persistSlice';
import type { RootState } from '../../store/rootReducer';
import { THEME_PREFERENCES } from '../../theme/colors';

interface SessionState {
  deviceToken: string | null;
  account: Pick<SignInResult, 'sessionToken' | 'user'> | null;
  /** A session that has ended on the phone and that the server has yet to revoke. */
  pendingSignOutToken: string | null;
}

const initialState: SessionState = { deviceToken: null, account: null, pendingSignOutToken: null };

export const isSignInFulfilled = isAnyOf(
  api.endpoints.signInWithEmail.matchFulfilled,
  api.endpoints.signInWithGoogle.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Sign-out, account deletion, or a 401. */
    sessionEnded(state, { payload: { isRevoked } }: PayloadAction<{ isRevoked: boolean }>) {
      if (state.account && !isRevoked) state.pendingSignOutToken = state.account.sessionToken;
      state.account = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(tokenRejected, (state, { payload: token }) => {
      if (token === state.deviceToken) state.deviceToken = null;
      if (token === state.pendingSignOutToken) state.pendingSignOutToken = null;
    });
    builder.addMatcher(api.endpoints.registerDevice.matchFulfilled, (state, { payload }) => {
      state.deviceToken ??= payload.deviceToken;
    });
    builder.addMatcher(isSignInFulfilled, (state, { payload }) => {
      state.account = { sessionToken: payload.sessionToken, user: payload.user };
    });
    builder.addMatcher(api.endpoints.signOut.matchFulfilled, (state) => {
      state.pendingSignOutToken = null;
    });
  },
});

export const { sessionEnded } = sessionSlice.actions;

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(['user', 'owner', 'moderator']),
  locale: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  birthDate: z.string().nullable(),
  consentAt: z.string().nullable(),
  createdAt: z.string(),
});

export const sessionPersistence: PersistOptions<SessionState> = {
  version: 1,
  fields: {
    deviceToken: z.string().nullable(),
    account: z.object({ sessionToken: z.string(), user: userSchema }).nullable(),
    pendingSignOutToken: z.string().nullable(),
  },
};

/** The session token while signed in, otherwise the device token. */
export function selectCallerToken({ session }: RootState): string | null {
  return session.account?.sessionToken ?? session.deviceToken;
}

export function selectBearerToken(state: RootState, endpointName: string): string | null {
  return endpointName === api.endpoints.signOut.name
    ? state.session.pendingSignOutToken
    : selectCallerToken(state);
}

/** Null for a guest. */
export function useUser(): User | null {
  return useAppSelector((state) => state.session.account?.user ?? null);
}

export function selectUserId(state: RootState): string | null {
  return state.session.account?.user.id ?? null;
}
