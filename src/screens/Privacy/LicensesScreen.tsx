import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { GroupedList } from '../../components/GroupedList';
import { joinDetails } from '../../components/joinDetails';
import { Screen } from '../../components/Screen';
import { layout } from '../../theme/layout';
import packageLicenses from './licenses.generated.json';

const DATA_LICENSES = [
  { name: 'OpenStreetMap', license: 'ODbL 1.0', copyright: '© OpenStreetMap contributors' },
  { name: 'GeoNames', license: 'CC BY 4.0', copyright: 'geonames.org' },
];

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.licenses')}>
      <GroupedList
        items={[...DATA_LICENSES, ...packageLicenses]}
        getKey={({ name }) => name}
        renderRow={({ name, license, copyright }) => (
          <View accessible style={layout.listRow}>
            <View style={layout.fill}>
              <AppText variant="bodyStrong">{name}</AppText>
              <Caption>{joinDetails(license, copyright)}</Caption>
            </View>
          </View>
        )}
      />
    </Screen>
  );
}
