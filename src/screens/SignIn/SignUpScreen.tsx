import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { FieldError } from '../../components/FieldError';
import { FormIntro } from '../../components/FormIntro';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { LegalDocumentRows } from '../../modules/legal/LegalDocumentRows';
import { type IdentityProof, useSignIn } from '../../modules/session/useSignIn';
import { useAppSelector } from '../../store/hooks';

export function SignUpScreen({ route }: StaticScreenProps<{ proof: IdentityProof }>): ReactElement {
  const { t } = useTranslation();
  const { signIn, isSigningIn, errorMessage } = useSignIn();
  const birthDate = useAppSelector((state) => state.onboarding.birthDate);
  const { language, theme } = useAppSelector((state) => state.preferences);
  // KVKK requires two separate declarations, neither ticked in advance.
  const [hasReadPrivacyNotice, setHasReadPrivacyNotice] = useState(false);
  const [hasConsented, setHasConsented] = useState(false);
  const signUp =
    birthDate && hasReadPrivacyNotice && hasConsented
      ? { birthDate, hasReadPrivacyNotice, hasConsented, locale: language, theme }
      : undefined;

  return (
    <Screen>
      <ScrollContent
        footer={
          <Button
            label={t('signIn.createAccount')}
            isDisabled={!signUp}
            isLoading={isSigningIn}
            onPress={() => signIn(route.params.proof, signUp)}
          />
        }
      >
        <FormIntro
          icon="shield-checkmark"
          title={t('signIn.signUpTitle')}
          message={t('signIn.signUpMessage')}
        />
        <Card>
          <Checkbox
            label={t('signIn.noticeDeclaration')}
            isChecked={hasReadPrivacyNotice}
            onChange={setHasReadPrivacyNotice}
          />
          <Checkbox
            label={t('signIn.consentDeclaration')}
            isChecked={hasConsented}
            onChange={setHasConsented}
          />
          <FieldError message={errorMessage} />
        </Card>
        <LegalDocumentRows />
      </ScrollContent>
    </Screen>
  );
}
