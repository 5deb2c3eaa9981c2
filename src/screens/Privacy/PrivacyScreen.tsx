import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ToggleRow } from '../../components/ToggleRow';
import { LegalDocumentRows } from '../../modules/legal/LegalDocumentRows';
import { crashReportingChanged } from '../../modules/preferences/preferencesSlice';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const isReportingEnabled = useAppSelector((state) => state.preferences.isCrashReportingEnabled);
  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        <Banner icon="lock-closed-outline" tone="positive" message={t('privacy.summary')} />
        {crashReporter && (
          <RowGroup>
            <ToggleRow
              icon="bug-outline"
              label={t('privacy.crashReports')}
              description={t('privacy.crashReportsDescription')}
              isChecked={isReportingEnabled}
              onChange={(isEnabled) => dispatch(crashReportingChanged(isEnabled))}
            />
          </RowGroup>
        )}
        <LegalDocumentRows>
          <MenuRow
            icon="code-slash-outline"
            label={t('privacy.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </LegalDocumentRows>
      </ScrollContent>
    </Screen>
  );
}
