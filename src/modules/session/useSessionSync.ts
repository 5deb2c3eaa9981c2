import { useEffect } from 'react';

import {
  useGetProfileQuery,
  useSignOutMutation,
  useUpdatePreferencesMutation,
} from '../../api/generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useIsOnline } from '../connection/connectionSlice';
import { useOnboardingStep } from '../onboarding/onboardingSlice';
import { useUser } from './sessionSlice';
import { syncDevice } from './syncDevice';

/** Sends what the server has not heard yet, each time the connection is established. */
export function useSessionSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const hasPassedAgeGate = useOnboardingStep() !== 'ageGate';
  const isSignedIn = useUser() !== null;
  const { deviceToken, pendingSignOutToken } = useAppSelector((state) => state.session);
  const { language, theme, hasUnsentChanges } = useAppSelector((state) => state.preferences);
  const [signOut] = useSignOutMutation();
  const [updatePreferences] = useUpdatePreferencesMutation();

  useGetProfileQuery(undefined, { skip: !isSignedIn || hasUnsentChanges });

  useEffect(() => {
    if (isOnline && hasPassedAgeGate) dispatch(syncDevice());
  }, [deviceToken, dispatch, hasPassedAgeGate, isOnline, language]);

  useEffect(() => {
    if (isOnline && pendingSignOutToken) void signOut();
  }, [isOnline, pendingSignOutToken, signOut]);

  useEffect(() => {
    if (isOnline && isSignedIn && hasUnsentChanges)
      void updatePreferences({ locale: language, theme });
  }, [hasUnsentChanges, isOnline, isSignedIn, language, theme, updatePreferences]);
}
