import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AutopilotPreview, AutopilotRule, Instrument } from '../../../api/generated';
import { FieldError } from '../../../components/FieldError';
import { joinDetails } from '../../../components/joinDetails';
import { Toggle } from '../../../components/Toggle';
import { InstrumentIdentity } from '../../../modules/instruments/InstrumentIdentity';
import { useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { PRICE_SIDES } from '../../../modules/money/tradeDirection';
import { GAP, layout } from '../../../theme/layout';
import { MarginFields, type Margins } from './MarginFields';

export type RuleDraft = Pick<AutopilotRule, 'instrumentCode' | 'enabled'> & Margins;

interface RuleRowProps {
  instrument: Instrument;
  rule: RuleDraft;
  preview: AutopilotPreview | undefined;
  onChange: (changes: Partial<RuleDraft>) => void;
}

export function RuleRow({ instrument, rule, preview, onChange }: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useNumberFormat();
  const { title } = useInstrumentLabels(instrument);
  const previewText =
    preview &&
    joinDetails(
      ...PRICE_SIDES.map(
        (side) => `${t(`market.side.${side}`)} ${formatPrice(preview[side], instrument.kind)}`,
      ),
    );
  return (
    <>
      <View style={layout.listRow}>
        <InstrumentIdentity instrument={instrument} subtitle={previewText} />
        <Toggle
          label={title}
          isChecked={rule.enabled}
          onChange={(enabled) => onChange({ enabled })}
        />
      </View>
      {rule.enabled && (
        <View style={[layout.gutter, { paddingBottom: GAP }]}>
          <MarginFields subject={title} margins={rule} onChange={onChange} />
          <FieldError message={preview?.isCrossed ? t('autopilot.crossed') : undefined} />
        </View>
      )}
    </>
  );
}
