import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useDeleteAccountMutation } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { FormIntro } from '../../components/FormIntro';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/Toast';
import { sessionEnded } from '../../modules/session/sessionSlice';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../theme/layout';

const CONSEQUENCES = [
  { key: 'data', icon: 'notifications-off-outline' },
  { key: 'shop', icon: 'storefront-outline' },
  { key: 'identity', icon: 'person-remove-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAccount();
    if (result.error) return;
    dispatch(sessionEnded({ isRevoked: true }));
    showToast({ kind: 'success', message: t('account.deleted') });
  }

  const footer = (
    <>
      <FieldError message={error && getErrorMessage(error, t)} />
      <Button
        variant="destructive"
        label={t('account.confirmDelete')}
        isLoading={isLoading}
        onPress={confirmDeletion}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen>
      <ScrollContent footer={footer}>
        <FormIntro
          icon="trash"
          tone="negative"
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
        />
        <RowGroup>
          {CONSEQUENCES.map(({ key, icon }) => (
            <View key={key} style={layout.listRow}>
              <IconTile icon={icon} tone="neutral" />
              <AppText style={layout.fill}>{t(`account.consequences.${key}`)}</AppText>
            </View>
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
