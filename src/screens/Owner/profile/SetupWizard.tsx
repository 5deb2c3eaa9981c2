import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCreateOwnerShopMutation } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useBackHandler } from '../../../components/useBackHandler';
import { setupDraftChanged } from '../../../modules/owner/ownerSlice';
import {
  EMPTY_SHOP_FORM,
  SHOP_FORM_SECTIONS,
  shopFormSchema,
} from '../../../modules/owner/shopForm';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { layout } from '../../../theme/layout';
import { ShopFields } from './ShopFields';
import { useShopSubmission } from './useShopSubmission';

export function SetupWizard({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(({ owner }) =>
    owner.setupDraft?.userId === userId ? owner.setupDraft : null,
  );
  const form = useForm({ defaultValues: draft?.values ?? EMPTY_SHOP_FORM });
  const [stepIndex, setStepIndex] = useState(draft?.stepIndex ?? 0);
  const [createShop, { isLoading }] = useCreateOwnerShopMutation();
  const submitShop = useShopSubmission(form, createShop, t('owner.submitted'));
  const section = SHOP_FORM_SECTIONS[stepIndex] ?? 'details';
  const stepCount = SHOP_FORM_SECTIONS.length;
  const isLastStep = stepIndex === stepCount - 1;

  useEffect(() => {
    // Parsing copies the values; the store freezes what it is given, and the form mutates its own.
    const storeDraft = (): void =>
      void dispatch(
        setupDraftChanged({ userId, stepIndex, values: shopFormSchema.parse(form.getValues()) }),
      );
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [dispatch, form, stepIndex, userId]);

  useBackHandler(() => setStepIndex(stepIndex - 1), useIsFocused() && stepIndex > 0);

  const footer = (
    <View style={layout.row}>
      {stepIndex > 0 && (
        <Button
          variant="secondary"
          label={t('owner.previousStep')}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
      )}
      <Button
        label={t(isLastStep ? 'owner.submit' : 'common.continue')}
        isLoading={isLoading}
        onPress={isLastStep ? submitShop : form.handleSubmit(() => setStepIndex(stepIndex + 1))}
        style={layout.fill}
      />
    </View>
  );

  return (
    <Screen title={t('owner.setupTitle')}>
      <ScrollContent key={section} footer={footer}>
        <ProgressBar fraction={(stepIndex + 1) / stepCount} />
        <View style={layout.splitRow}>
          <AppText role="heading" variant="title">
            {t(`owner.stepTitles.${section}`)}
          </AppText>
          <Caption>{t('owner.step', { number: stepIndex + 1, total: stepCount })}</Caption>
        </View>
        <ShopFields form={form} section={section} isIdentityLocked={false} />
      </ScrollContent>
    </Screen>
  );
}
