import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Wordmark } from '../../components/Wordmark';
import { LanguageRow, ThemeRow } from './components/PreferenceRows';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={<Wordmark />} leading={null}>
      <ScrollContent>
        <SectionHeader icon="settings" title={t('more.settings')} />
        <RowGroup>
          <LanguageRow />
          <ThemeRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
