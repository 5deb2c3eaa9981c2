import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Wordmark } from '../../components/Wordmark';
import { GAP } from '../../theme/layout';
import { LanguageRow, ThemeRow } from './components/PreferenceRows';
import { ToolTile } from './components/ToolTile';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={<Wordmark />} leading={null}>
      <ScrollContent>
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
          <LanguageRow />
          <ThemeRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: GAP } });
