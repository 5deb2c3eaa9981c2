import type { GoogleSignInService } from '../src/services/types';

export const TEST_LOGINS = ['user@example.com', 'owner@example.com', 'moderator@example.com'];

/** Stands in for Google: the dev server's verifier accepts the token `test-login:{email}`. */
export function createTestLoginService(
  chooseEmail: () => Promise<string | null>,
): GoogleSignInService {
  return {
    async requestIdToken() {
      const email = await chooseEmail();
      return email && `test-login:${email}`;
    },
  };
}
