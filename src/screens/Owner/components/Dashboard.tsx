import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type OwnerShop, useUpdateOwnerShopMutation } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScreenTitle } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { ConnectionBanner } from '../../../modules/connection/ConnectionBanner';
import { convertToFormValues } from '../../../modules/owner/shopForm';
import { GAP, layout } from '../../../theme/layout';
import { PriceTable } from '../prices/PriceTable';
import { usePriceEditor } from '../prices/usePriceEditor';
import { ShopFields } from '../profile/ShopFields';
import { useShopSubmission } from '../profile/useShopSubmission';
import { Showcase } from '../showcase/Showcase';
import { usePhotoUploads } from '../showcase/usePhotoUploads';

const TABS = ['prices', 'showcase', 'hours', 'contacts'] as const;

type DashboardTab = (typeof TABS)[number] | 'details';

function StatusBanner({
  shop: { status, statusReason },
}: {
  shop: OwnerShop;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'active') return null;
  if (status === 'pending')
    return (
      <Banner
        icon="hourglass-outline"
        title={t('owner.pendingTitle')}
        message={t('owner.pendingMessage')}
      />
    );
  return (
    <Banner
      icon="ban-outline"
      tone="negative"
      title={t('owner.suspendedTitle')}
      message={statusReason ?? t('owner.suspendedMessage')}
    />
  );
}

export function Dashboard({ shop }: { shop: OwnerShop }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<DashboardTab>('prices');
  // Held here, so that typed prices, typed details and running uploads survive a change of tab.
  const priceEditor = usePriceEditor(shop);
  const photoUploads = usePhotoUploads();
  const form = useForm({
    values: convertToFormValues(shop),
    resetOptions: { keepDirtyValues: true },
  });
  const [updateShop, { isLoading }] = useUpdateOwnerShopMutation();
  const isIdentityLocked = shop.status !== 'pending';
  const submitShop = useShopSubmission(form, updateShop, t('owner.saved'));
  const { isDirty } = form.formState;

  // Only the fields on screen are validated, so a tab with an invalid field cannot be left.
  async function changeTab(newTab: DashboardTab): Promise<void> {
    if (await form.trigger()) setTab(newTab);
  }

  function renderFooter(): ReactElement | null {
    if (tab === 'showcase') return null;
    if (tab !== 'prices')
      return (
        <Button
          label={t('common.save')}
          isDisabled={!isDirty}
          isLoading={isLoading}
          onPress={submitShop}
        />
      );
    const { editCount, isSaving, saveEdits } = priceEditor;
    return editCount > 0 ? (
      <Button
        label={t('ownerPrices.saveChanges', { count: editCount })}
        isLoading={isSaving}
        onPress={saveEdits}
      />
    ) : null;
  }

  function renderTab(): ReactElement {
    if (tab === 'prices') return <PriceTable shop={shop} editor={priceEditor} />;
    if (tab === 'showcase') return <Showcase photos={shop.photos} photoUploads={photoUploads} />;
    return <ShopFields form={form} section={tab} isIdentityLocked={isIdentityLocked} />;
  }

  const title = (
    <View style={[layout.center, layout.shrink]}>
      <ScreenTitle>{shop.name}</ScreenTitle>
      {shop.status === 'active' && (
        <AppText variant="captionStrong" color="positive">
          {t('owner.active')}
        </AppText>
      )}
    </View>
  );

  return (
    <Screen
      title={title}
      trailing={
        <IconButton
          icon="create-outline"
          color={tab === 'details' ? 'accent' : 'text'}
          label={t('owner.stepTitles.details')}
          onPress={() => changeTab('details')}
        />
      }
    >
      <View style={[layout.gutter, { paddingBottom: GAP }]}>
        <ChipGroup>
          {TABS.map((value) => (
            <Chip
              key={value}
              isNarrow
              label={t(`owner.tabs.${value}`)}
              isSelected={value === tab}
              onPress={() => changeTab(value)}
            />
          ))}
        </ChipGroup>
      </View>
      <ScrollContent key={tab} footer={renderFooter()}>
        <ConnectionBanner />
        <StatusBanner shop={shop} />
        {renderTab()}
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={isDirty || priceEditor.editCount > 0} />
    </Screen>
  );
}
