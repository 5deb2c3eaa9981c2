import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getErrorResponse } from '../../api/errors';
import { api, type SignInResult, type SignUpInput } from '../../api/generated';
import { playSuccessHaptic } from '../../components/haptics';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import { registerDeviceIfNeeded } from './syncDevice';

export type IdentityProof = { email: string; code: string } | { idToken: string };

function requestSession(
  proof: IdentityProof,
  signUp?: SignUpInput,
): AppThunk<Promise<SignInResult>> {
  return async (dispatch) => {
    // The session must be bound to this device, or the device would receive no pushes.
    await dispatch(registerDeviceIfNeeded());
    const { signInWithEmail, signInWithGoogle } = api.endpoints;
    return 'idToken' in proof
      ? dispatch(signInWithGoogle.initiate({ ...proof, signUp }, { track: false })).unwrap()
      : dispatch(signInWithEmail.initiate({ ...proof, signUp }, { track: false })).unwrap();
  };
}

interface SignInControls {
  signIn: (proof: IdentityProof, signUp?: SignUpInput) => Promise<void>;
  isSigningIn: boolean;
  errorMessage: string | undefined;
}

/** Exchanges a proof of identity for a session, by way of the sign-up screen for a new user. */
export function useSignIn(): SignInControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn(proof: IdentityProof, signUp?: SignUpInput): Promise<void> {
    setIsSigningIn(true);
    setErrorMessage(undefined);
    try {
      await dispatch(requestSession(proof, signUp));
      playSuccessHaptic();
    } catch (error) {
      if (getErrorResponse(error)?.code === 'sign_up_required')
        navigation.navigate('SignUp', { proof });
      else setErrorMessage(getErrorMessage(error, t));
    }
    setIsSigningIn(false);
  }

  return { signIn, isSigningIn, errorMessage };
}
