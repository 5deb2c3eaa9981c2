import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type OwnerShop, useSaveAutopilotMutation } from '../../../api/generated';
import { RowGroup } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { ToggleRow } from '../../../components/ToggleRow';
import { useRequestFeedback } from '../../../modules/connection/useRequestFeedback';

export function AutopilotCard({ shop }: { shop: OwnerShop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportOutcome = useRequestFeedback();
  const [saveAutopilot, { isLoading, originalArgs }] = useSaveAutopilotMutation();
  const count = shop.quotes.filter((quote) => quote.source === 'autopilot').length;

  function handleChange(autopilot: boolean): void {
    // There is nothing to switch on until margins are set.
    if (autopilot && !shop.rules.some((rule) => rule.enabled))
      navigation.navigate('AutopilotSettings');
    else void reportOutcome(saveAutopilot({ autopilot, rules: [] }));
  }

  return (
    <RowGroup>
      <ToggleRow
        icon="flash"
        label={t('autopilot.title')}
        description={
          shop.autopilot ? t('autopilot.following', { count }) : t('autopilot.description')
        }
        isChecked={(isLoading && originalArgs ? originalArgs : shop).autopilot}
        onChange={handleChange}
      />
      <MenuRow
        icon="options-outline"
        label={t('autopilot.margins')}
        onPress={() => navigation.navigate('AutopilotSettings')}
      />
    </RowGroup>
  );
}
