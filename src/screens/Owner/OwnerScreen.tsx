import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOwnerShopQuery } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { LoadFallback } from '../../modules/connection/LoadFallback';
import { usePollingWhileVisible } from '../../modules/connection/usePollingWhileVisible';
import { useUser } from '../../modules/session/sessionSlice';
import { useAppSelector } from '../../store/hooks';
import { Dashboard } from './components/Dashboard';
import { SetupWizard } from './profile/SetupWizard';

// Brings autopilot prices and a moderator's decision to the open dashboard.
const SHOP_POLLING_INTERVAL_MS = 5000;

export function OwnerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const shop = useAppSelector((state) => state.owner.shop);
  const polling = usePollingWhileVisible(shop ? SHOP_POLLING_INTERVAL_MS : 0);
  const { isError } = useGetOwnerShopQuery(undefined, {
    ...polling,
    skip: !user,
    refetchOnMountOrArgChange: true,
  });

  if (user && shop) return <Dashboard shop={shop} />;
  if (user && shop === null) return <SetupWizard userId={user.id} />;
  return (
    <Screen title={t('owner.entry')}>
      <ScrollContent>
        {user ? (
          <LoadFallback status={isError ? 'error' : 'loading'} />
        ) : (
          <EmptyState
            icon="storefront"
            title={t('owner.guestTitle')}
            message={t('owner.guestMessage')}
            action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
