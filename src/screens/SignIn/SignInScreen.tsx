import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getErrorStatus } from '../../api/errors';
import { useRequestEmailCodeMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormIntro } from '../../components/FormIntro';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { GoogleButton } from '../../modules/session/GoogleButton';

// Catches typing errors only. The server normalises and validates the address.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestEmailCode, { isLoading }] = useRequestEmailCodeMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const invalidMessage = t('signIn.invalidEmail');

  const submitForm = handleSubmit(async (values) => {
    const email = values.email.trim();
    const { error } = await requestEmailCode({ email });
    if (error)
      setError('email', {
        message: getErrorStatus(error) === 422 ? invalidMessage : getErrorMessage(error, t),
      });
    else navigation.navigate('EmailCode', { email });
  });

  return (
    <Screen>
      <ScrollContent>
        <FormIntro icon="person" title={t('signIn.title')} message={t('signIn.benefits')} />
        <FormTextField
          control={control}
          name="email"
          rules={{
            required: invalidMessage,
            pattern: { value: EMAIL_PATTERN, message: invalidMessage },
          }}
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={254}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        <Button label={t('signIn.sendCode')} isLoading={isLoading} onPress={submitForm} />
        <GoogleButton />
      </ScrollContent>
    </Screen>
  );
}
