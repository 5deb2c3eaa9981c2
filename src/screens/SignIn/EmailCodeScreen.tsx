import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FormIntro } from '../../components/FormIntro';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextField } from '../../components/TextField';
import { useSignIn } from '../../modules/session/useSignIn';
import { ResendCodeButton } from './components/ResendCodeButton';

const CODE_LENGTH = 6;

export function EmailCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const { signIn, isSigningIn, errorMessage } = useSignIn();
  const [code, setCode] = useState('');
  const isComplete = code.length === CODE_LENGTH;

  // The input has no maxLength, so that a pasted "123 456" or a whole subject line works.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) void signIn({ email, code: digits });
  }

  return (
    <Screen>
      <ScrollContent>
        <FormIntro
          icon="mail-open"
          title={t('signIn.codeTitle')}
          message={t('signIn.codeMessage', { email })}
        />
        <TextField
          autoFocus
          label={t('signIn.code')}
          variant="title"
          inputMode="numeric"
          autoComplete="one-time-code"
          placeholder="······"
          value={code}
          onChangeText={handleChangeText}
          errorMessage={isComplete ? errorMessage : undefined}
          style={styles.code}
        />
        <Button
          label={t('common.continue')}
          isDisabled={!isComplete}
          isLoading={isSigningIn}
          onPress={() => signIn({ email, code })}
        />
        <ResendCodeButton email={email} onResent={() => setCode('')} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 56, textAlign: 'center', letterSpacing: 12 },
});
