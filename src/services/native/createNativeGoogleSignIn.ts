import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { BuildConfig } from '../buildConfig';
import type { GoogleSignInService } from '../types';

export function createNativeGoogleSignIn({
  googleWebClientId: webClientId,
  googleIosClientId: iosClientId,
}: Partial<BuildConfig>): GoogleSignInService | null {
  // Android returns no ID token without the web client id.
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return null;

  return {
    async requestIdToken() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      const { data } = await GoogleSignin.signIn();
      if (!data) return null;
      // The app keeps a session of its own, and the next sign-in must offer the account chooser.
      await GoogleSignin.signOut();
      if (!data.idToken) throw new Error('GoogleSignin.signIn returned no idToken');
      return data.idToken;
    },
  };
}
