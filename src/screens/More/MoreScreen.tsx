import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Wordmark } from '../../components/Wordmark';
import { selectIsPushActive } from '../../modules/push/pushPermission';
import { useUser } from '../../modules/session/sessionSlice';
import { APP_VERSION } from '../../services/buildConfig';
import { useAppSelector } from '../../store/hooks';
import { GAP } from '../../theme/layout';
import { MarketPulseTile } from './components/MarketPulseTile';
import { LanguageRow, ThemeRow } from './components/PreferenceRows';
import { ToolTile } from './components/ToolTile';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPushActive = useAppSelector(selectIsPushActive);
  const user = useUser();
  return (
    <Screen title={<Wordmark />} leading={null}>
      <ScrollContent>
        <MarketPulseTile />
        <View style={styles.tiles}>
          <ToolTile
            icon="business-outline"
            title={t('banks.title')}
            description={t('banks.description')}
            onPress={() => navigation.navigate('Banks', { instrumentCode: 'USD' })}
          />
          <ToolTile
            icon="swap-horizontal"
            title={t('converter.title')}
            description={t('converter.description')}
            onPress={() => navigation.navigate('Converter')}
          />
        </View>
        <SectionHeader icon="settings" title={t('more.settings')} />
        <RowGroup>
          <MenuRow
            icon="person-outline"
            label={t('account.title')}
            value={user?.email ?? t('account.guest')}
            onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
          />
          <LanguageRow />
          <ThemeRow />
          <MenuRow
            icon="notifications-outline"
            label={t('notifications.title')}
            value={t(isPushActive ? 'notifications.on' : 'notifications.off')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <MenuRow
            icon="shield-checkmark-outline"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <RowGroup>
          <MenuRow
            icon="storefront-outline"
            label={t('owner.entry')}
            onPress={() => navigation.navigate('Owner')}
          />
        </RowGroup>
        <Caption align="center">{t('more.version', { version: APP_VERSION })}</Caption>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: GAP } });
