import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { MaskedInput } from '../../../components/MaskedInput';
import { Sheet } from '../../../components/Sheet';
import { FieldFrame } from '../../../components/TextField';
import { useLanguage } from '../../../i18n/useLanguage';
import {
  convertToIsoDate,
  findBirthDateError,
  isAdult,
} from '../../../modules/onboarding/birthDate';
import { birthDateConfirmed } from '../../../modules/onboarding/onboardingSlice';
import { useServerNow } from '../../../modules/time/clockSlice';
import { formatLongDate } from '../../../modules/time/timeFormat';
import { useAppDispatch } from '../../../store/hooks';

const DATE_MASK = [/\d/, /\d/, '.', /\d/, /\d/, '.', /\d/, /\d/, /\d/, /\d/];

export function BirthDateForm(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const now = useServerNow();
  const [underageDate, setUnderageDate] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({ defaultValues: { birthDate: '' } });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'birthDate',
    rules: { validate: (text) => findBirthDateError(text, now) === null },
  });
  const error = fieldState.invalid && findBirthDateError(value, now);

  const submitForm = handleSubmit(({ birthDate }) => {
    const isoDate = convertToIsoDate(birthDate);
    // An under-18 date locks the app, so the user confirms it first.
    if (isAdult(isoDate, now)) dispatch(birthDateConfirmed(isoDate));
    else setUnderageDate(isoDate);
  });

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('onboarding.ageTitle')}
      </AppText>
      <Caption variant="label">{t('onboarding.ageMessage')}</Caption>
      <FieldFrame
        label={t('onboarding.birthDate')}
        errorMessage={error ? t(`onboarding.errors.${error}`) : undefined}
      >
        <MaskedInput
          aria-label={t('onboarding.birthDate')}
          variant="heading"
          mask={DATE_MASK}
          placeholder={t('onboarding.birthDatePlaceholder')}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => submitForm()}
        />
      </FieldFrame>
      <Button label={t('common.continue')} onPress={submitForm} />
      {underageDate && (
        <Sheet title={t('onboarding.confirmTitle')} onClose={() => setUnderageDate(null)}>
          <AppText variant="title">{formatLongDate(underageDate, language)}</AppText>
          <AppText color="textSecondary">{t('onboarding.confirmMessage')}</AppText>
          <Button label={t('onboarding.correctDate')} onPress={() => setUnderageDate(null)} />
          <Button
            variant="secondary"
            label={t('onboarding.confirmDate')}
            onPress={() => dispatch(birthDateConfirmed(underageDate))}
          />
        </Sheet>
      )}
    </>
  );
}
