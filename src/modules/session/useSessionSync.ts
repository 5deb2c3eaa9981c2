import { useEffect } from 'react';

import {
  useGetProfileQuery,
  useSignOutMutation,
  useUpdatePreferencesMutation,
} from '../../api/generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useResyncCount } from '../connection/connectionSlice';
import { useOnboardingStep } from '../onboarding/onboardingSlice';
import { useUser } from './sessionSlice';
import { syncDevice } from './syncDevice';

/** Sends what the server has not heard yet, at launch and on every resync. */
export function useSessionSync(): void {
  const dispatch = useAppDispatch();
  const resyncCount = useResyncCount();
  const hasPassedAgeGate = useOnboardingStep() !== 'ageGate';
  const isSignedIn = useUser() !== null;
  const { deviceToken, pendingSignOutToken } = useAppSelector((state) => state.session);
  const { language, theme, hasUnsentChanges } = useAppSelector((state) => state.preferences);
  const [signOut] = useSignOutMutation();
  const [updatePreferences] = useUpdatePreferencesMutation();

  useGetProfileQuery(undefined, { skip: !isSignedIn || hasUnsentChanges });

  useEffect(() => {
    if (hasPassedAgeGate) dispatch(syncDevice());
  }, [deviceToken, dispatch, hasPassedAgeGate, resyncCount, language]);

  useEffect(() => {
    if (pendingSignOutToken) void signOut();
  }, [resyncCount, pendingSignOutToken, signOut]);

  useEffect(() => {
    if (isSignedIn && hasUnsentChanges) void updatePreferences({ locale: language, theme });
  }, [hasUnsentChanges, resyncCount, isSignedIn, language, theme, updatePreferences]);
}
