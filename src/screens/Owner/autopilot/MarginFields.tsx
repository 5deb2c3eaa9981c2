import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { parseUngroupedNumber } from '../../../modules/money/parseAmount';
import { roundDecimal } from '../../../modules/money/priceMath';
import { useNumberInput } from '../../../modules/money/useNumberInput';
import { useIsCompact } from '../../../theme/layout';
import { CellInput } from '../components/CellInput';

const MIN_MARGIN_PCT = -5;
const MAX_MARGIN_PCT = 20;
const MARGIN_STEP_PCT = 0.05;

/** A margin is null while its field is empty or cannot be parsed. */
export type Margins = Record<'buyMarginPct' | 'sellMarginPct', number | null>;

function isValidMargin(marginPct: number | null): boolean {
  return marginPct !== null && marginPct >= MIN_MARGIN_PCT && marginPct <= MAX_MARGIN_PCT;
}

export function hasValidMargins({ buyMarginPct, sellMarginPct }: Margins): boolean {
  return isValidMargin(buyMarginPct) && isValidMargin(sellMarginPct);
}

function parseMargin(text: string): number | null {
  const magnitude = parseUngroupedNumber(text.replace(/^\s*[-−]|%/g, ''));
  return magnitude && roundDecimal(/[-−]/.test(text) ? -magnitude : magnitude, 2);
}

interface MarginStepperProps {
  label: string;
  subject: string;
  value: number | null;
  onChange: (marginPct: number | null) => void;
}

/** The steppers are the only way to a negative margin on iOS, whose decimal pad has no minus. */
function MarginStepper({ label, subject, value, onChange }: MarginStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatTotal } = useNumberFormat();
  const inputProps = useNumberInput({
    value,
    onChange,
    parseText: parseMargin,
    formatValue: formatTotal,
  });
  const isCompact = useIsCompact();
  const name = `${subject}: ${label}`;

  function stepMargin(changePct: number): void {
    onChange(
      Math.min(Math.max(roundDecimal((value ?? 0) + changePct, 2), MIN_MARGIN_PCT), MAX_MARGIN_PCT),
    );
  }

  return (
    <View style={styles.stepper}>
      <Caption>{label}</Caption>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('autopilot.decrease', { name })}
          onPress={() => stepMargin(-MARGIN_STEP_PCT)}
        />
        <CellInput
          {...inputProps}
          aria-label={name}
          width={isCompact ? 42 : 60}
          isInvalid={!isValidMargin(value)}
        />
        <IconButton
          icon="add"
          label={t('autopilot.increase', { name })}
          onPress={() => stepMargin(MARGIN_STEP_PCT)}
        />
      </View>
    </View>
  );
}

interface MarginFieldsProps {
  /** What the margins apply to, for the accessible names. */
  subject: string;
  margins: Margins;
  onChange: (changes: Partial<Margins>) => void;
}

export function MarginFields({ subject, margins, onChange }: MarginFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.steppers}>
        {(['buyMarginPct', 'sellMarginPct'] as const).map((field) => (
          <MarginStepper
            key={field}
            label={t(`autopilot.${field}`)}
            subject={subject}
            value={margins[field]}
            onChange={(marginPct) => onChange({ [field]: marginPct })}
          />
        ))}
      </View>
      <FieldError message={hasValidMargins(margins) ? undefined : t('autopilot.marginError')} />
    </>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', flexWrap: 'wrap' },
  stepper: { flexGrow: 1, alignItems: 'center', gap: 2 },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
