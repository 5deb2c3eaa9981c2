import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { useSignIn } from './useSignIn';

/** Renders nothing in a build without Google client ids. */
export function GoogleButton(): ReactElement | null {
  const { t } = useTranslation();
  const { googleSignIn, crashReporter } = useServices();
  const { signIn, isSigningIn, errorMessage } = useSignIn();
  if (!googleSignIn) return null;

  async function handlePress(): Promise<void> {
    const idToken = await googleSignIn?.requestIdToken().catch((error: Error) => {
      void crashReporter?.recordError(error);
      showToast({ kind: 'error', message: t('signIn.googleError') });
    });
    if (idToken) await signIn({ idToken });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="logo-google"
        label={t('signIn.google')}
        isLoading={isSigningIn}
        onPress={handlePress}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
