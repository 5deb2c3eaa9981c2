import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type AutopilotRule,
  type Instrument,
  type OwnerShop,
  usePreviewAutopilotQuery,
  useSaveAutopilotMutation,
} from '../../api/generated';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useRequestFeedback } from '../../modules/connection/useRequestFeedback';
import { useInstruments } from '../../modules/instruments/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import { hasValidMargins, MarginFields, type Margins } from './autopilot/MarginFields';
import { type RuleDraft, RuleRow } from './autopilot/RuleRow';
import { OwnerInstrumentSections } from './prices/OwnerInstrumentSections';

const DEFAULT_MARGINS: Margins = { buyMarginPct: 0.5, sellMarginPct: 0.5 };

/** A shop without rules starts with autopilot proposed for the instruments that it quotes. */
function createInitialRules(shop: OwnerShop, instruments: Instrument[]): RuleDraft[] {
  return instruments.map(({ code }) => {
    const isQuoted = shop.quotes.some(({ instrumentCode }) => instrumentCode === code);
    const storedRule = shop.rules.find(({ instrumentCode }) => instrumentCode === code);
    return (
      storedRule ?? {
        instrumentCode: code,
        ...DEFAULT_MARGINS,
        enabled: isQuoted && shop.rules.length === 0,
      }
    );
  });
}

function isCompleteRule(rule: RuleDraft): rule is AutopilotRule {
  return hasValidMargins(rule);
}

function AutopilotSettings({ shop }: { shop: OwnerShop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportOutcome = useRequestFeedback();
  const instruments = useInstruments();
  const [initialRules] = useState(() => createInitialRules(shop, instruments));
  const [rules, setRules] = useState(initialRules);
  const [commonMargins, setCommonMargins] = useState(DEFAULT_MARGINS);
  const [saveAutopilot, { isLoading, isSuccess }] = useSaveAutopilotMutation();
  const enabledRules = rules.filter((rule) => rule.enabled);
  const request = { autopilot: enabledRules.length > 0, rules: rules.filter(isCompleteRule) };
  const { data: previews } = usePreviewAutopilotQuery(request);

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function changeRules(
    isAffected: (rule: RuleDraft) => boolean,
    changes: Partial<RuleDraft>,
  ): void {
    setRules(rules.map((rule) => (isAffected(rule) ? { ...rule, ...changes } : rule)));
  }

  function renderRule(instrument: Instrument): ReactNode {
    const isForInstrument = ({ instrumentCode }: { instrumentCode: string }): boolean =>
      instrumentCode === instrument.code;
    const rule = rules.find(isForInstrument);
    return (
      rule && (
        <RuleRow
          instrument={instrument}
          rule={rule}
          preview={previews?.find(isForInstrument)}
          onChange={(changes) => changeRules(isForInstrument, changes)}
        />
      )
    );
  }

  const footer = (
    <Button
      label={t(request.autopilot && !shop.autopilot ? 'autopilot.saveAndStart' : 'common.save')}
      isDisabled={!enabledRules.every(isCompleteRule)}
      isLoading={isLoading}
      onPress={() => reportOutcome(saveAutopilot(request), t('owner.saved'))}
    />
  );

  return (
    <Screen title={t('autopilot.title')}>
      <ScrollContent footer={footer}>
        <Card>
          <Caption variant="label">{t('autopilot.explanation')}</Caption>
          <MarginFields
            subject={t('common.all')}
            margins={commonMargins}
            onChange={(changes) => setCommonMargins({ ...commonMargins, ...changes })}
          />
          <Button
            variant="secondary"
            size="medium"
            label={t('autopilot.applyToAll')}
            isDisabled={!hasValidMargins(commonMargins)}
            onPress={() => changeRules(() => true, commonMargins)}
          />
        </Card>
        <OwnerInstrumentSections shopType={shop.type} renderRow={renderRule} />
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={rules !== initialRules && !isSuccess} />
    </Screen>
  );
}

export function AutopilotSettingsScreen(): ReactNode {
  const shop = useAppSelector((state) => state.owner.shop);
  return shop && <AutopilotSettings shop={shop} />;
}
