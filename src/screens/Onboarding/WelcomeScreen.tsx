import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { guestModeChosen } from '../../modules/onboarding/onboardingSlice';
import { GoogleButton } from '../../modules/session/GoogleButton';
import { useAppDispatch } from '../../store/hooks';
import { OnboardingLayout } from './components/OnboardingLayout';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <OnboardingLayout>
      <Button label={t('onboarding.browseAsGuest')} onPress={() => dispatch(guestModeChosen())} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('signIn.withEmail')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <GoogleButton />
    </OnboardingLayout>
  );
}
