import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useAppSelector } from '../../store/hooks';
import { BirthDateForm } from './components/BirthDateForm';
import { OnboardingLayout } from './components/OnboardingLayout';

export function AgeGateScreen(): ReactElement {
  const { t } = useTranslation();
  // This screen is shown with a stored birth date only while that date is under 18 years ago.
  const isBlocked = useAppSelector((state) => state.onboarding.birthDate !== null);
  return (
    <OnboardingLayout>
      {isBlocked ? (
        <Card>
          <EmptyState
            icon="hourglass"
            title={t('onboarding.blockedTitle')}
            message={t('onboarding.blockedMessage')}
          />
        </Card>
      ) : (
        <BirthDateForm />
      )}
    </OnboardingLayout>
  );
}
