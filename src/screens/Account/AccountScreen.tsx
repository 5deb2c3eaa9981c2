import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { api } from '../../api/generated';
import { AppText, Caption } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/Toast';
import { useLanguage } from '../../i18n/useLanguage';
import { sessionEnded, useUser } from '../../modules/session/sessionSlice';
import { formatLongDate } from '../../modules/time/timeFormat';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../theme/layout';

const EXPORT_FILE_NAME = 'rayic-account.json';

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={layout.listRow}>
      <View style={layout.fill}>
        <Caption>{label}</Caption>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    </View>
  );
}

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const user = useUser();
  const [fetchExport, { isFetching }] = api.endpoints.exportAccount.useLazyQuery();
  if (!user) return null;

  async function exportData(): Promise<void> {
    try {
      await sharing.shareJsonFile(
        EXPORT_FILE_NAME,
        JSON.stringify(await fetchExport().unwrap(), null, 2),
      );
    } catch (error) {
      showToast({ kind: 'error', message: getErrorMessage(error, t) });
    }
  }

  function signOut(): void {
    dispatch(sessionEnded({ isRevoked: false }));
    showToast({ kind: 'success', message: t('account.signedOut') });
  }

  return (
    <Screen title={t('account.title')}>
      <ScrollContent>
        <RowGroup>
          <DetailRow label={t('signIn.email')} value={user.email} />
          {user.birthDate && (
            <DetailRow
              label={t('onboarding.birthDate')}
              value={formatLongDate(user.birthDate, language)}
            />
          )}
          <DetailRow
            label={t('account.memberSince')}
            value={formatLongDate(user.createdAt, language)}
          />
        </RowGroup>
        <RowGroup>
          <MenuRow
            icon="download-outline"
            label={t('account.export')}
            value={isFetching ? t('common.loading') : undefined}
            onPress={exportData}
          />
          <MenuRow icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
        </RowGroup>
        <RowGroup>
          <MenuRow
            icon="trash-outline"
            tone="negative"
            label={t('account.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
