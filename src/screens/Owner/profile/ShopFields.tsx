import type { ReactElement } from 'react';
import { FormProvider, useController, useFormContext, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  SHOP_TYPES,
  type ShopFormSection,
  type ShopFormValues,
} from '../../../modules/owner/shopForm';
import { buildConfig } from '../../../services/buildConfig';
import { HoursFields } from './HoursFields';
import { PinFields } from './PinFields';

function DetailFields({ isIdentityLocked }: { isIdentityLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ShopFormValues>();
  const {
    field: { value: shopType, onChange: setShopType },
  } = useController({ control, name: 'type' });
  const addressField = (
    <FormTextField
      control={control}
      name="address"
      rules={{
        pattern: { value: /\S.{3,}\S/, message: t('owner.addressError') },
        required: t('owner.addressError'),
      }}
      label={t('owner.address')}
      placeholder={t('owner.addressPlaceholder')}
      autoComplete="street-address"
      maxLength={200}
    />
  );

  if (isIdentityLocked) {
    return (
      <>
        {addressField}
        <Banner
          icon="lock-closed-outline"
          tone="neutral"
          message={t('owner.identityLocked', { email: buildConfig.operator?.email })}
        />
      </>
    );
  }
  return (
    <>
      <SegmentedControl
        options={SHOP_TYPES.map((value) => ({ value, label: t(`shop.type.${value}`) }))}
        selectedValue={shopType}
        onSelect={setShopType}
      />
      <FormTextField
        control={control}
        name="name"
        rules={{
          pattern: { value: /\S.*\S/, message: t('owner.nameError') },
          required: t('owner.nameError'),
        }}
        label={t('owner.name')}
        autoCapitalize="words"
        maxLength={60}
      />
      {addressField}
      <PinFields />
    </>
  );
}

function ContactFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ShopFormValues>();
  const phoneProps = { control, inputMode: 'tel', autoComplete: 'tel', maxLength: 32 } as const;
  return (
    <>
      <FormTextField
        {...phoneProps}
        name="phone"
        rules={{ required: t('owner.phoneError') }}
        label={t('owner.phone')}
        placeholder="0212 123 45 67"
      />
      <FormTextField
        {...phoneProps}
        name="whatsapp"
        label={t('owner.whatsApp')}
        placeholder="0532 123 45 67"
      />
      <Caption>{t('owner.contactsNote')}</Caption>
    </>
  );
}

interface ShopFieldsProps {
  form: UseFormReturn<ShopFormValues>;
  section: ShopFormSection;
  isIdentityLocked: boolean;
}

/** One section of the shop form, for both the setup wizard and the dashboard. */
export function ShopFields({ form, section, isIdentityLocked }: ShopFieldsProps): ReactElement {
  return (
    <FormProvider {...form}>
      {section === 'details' && <DetailFields isIdentityLocked={isIdentityLocked} />}
      {section === 'hours' && <HoursFields />}
      {section === 'contacts' && <ContactFields />}
    </FormProvider>
  );
}
