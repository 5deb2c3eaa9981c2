import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alarm, Instrument } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { joinDetails } from '../../components/joinDetails';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout } from '../../theme/layout';
import { useInstrumentLabels } from '../instruments/instrumentLabels';
import { InstrumentPicker } from '../instruments/InstrumentPicker';
import { formatWithSign, PRICE_DECIMALS, useNumberFormat } from '../money/numberFormat';
import { roundDecimal } from '../money/priceMath';
import { getPriceSide, PRICE_SIDES } from '../money/tradeDirection';
import { usePriceInput } from '../money/usePriceInput';
import { useTradeDirection } from '../preferences/preferencesSlice';
import { armAlarm, deleteAlarm } from './alarmEdits';
import { ALARM_DIRECTIONS, calculateRemainingPct } from './alarmRules';

const PRESET_CHANGES_PCT = [-5, -1, 1, 5];
const DEFAULT_CHANGE_PCT = 1;

interface AlarmSheetProps {
  initialInstrument: Instrument;
  /** The alarm to edit. Without it, the sheet creates one. */
  alarm?: Alarm;
  onClose: () => void;
}

export function AlarmSheet({ initialInstrument, alarm, onClose }: AlarmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(alarm ? 'alarms.edit' : 'alarms.new')} onClose={onClose}>
      <AlarmForm initialInstrument={initialInstrument} alarm={alarm} onClose={onClose} />
    </Sheet>
  );
}

function AlarmForm({ initialInstrument, alarm, onClose }: AlarmSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatPrice, formatPercent } = useNumberFormat();
  const ratesByCode = useAppSelector((state) => state.rates.byCode);
  const defaultSide = getPriceSide(useTradeDirection());
  const [instrument, setInstrument] = useState(initialInstrument);
  const [side, setSide] = useState(alarm?.side ?? defaultSide);
  const [direction, setDirection] = useState(alarm?.direction ?? 'above');
  const [target, setTarget] = useState(
    alarm?.target ?? calculateTarget(initialInstrument, DEFAULT_CHANGE_PCT),
  );
  const { name } = useInstrumentLabels(instrument);
  const rate = ratesByCode[instrument.code];
  const targetInputProps = usePriceInput({
    value: target,
    onChange: setTarget,
    kind: instrument.kind,
    referencePrice: rate?.[side],
  });
  const condition = target ? { instrumentCode: instrument.code, side, direction, target } : null;

  function calculateTarget({ code, kind }: Instrument, changePct: number): number | null {
    const price = ratesByCode[code]?.[side];
    return price ? roundDecimal(price * (1 + changePct / 100), PRICE_DECIMALS[kind]) : null;
  }

  function applyPreset(newInstrument: Instrument, changePct: number): void {
    setInstrument(newInstrument);
    setDirection(changePct > 0 ? 'above' : 'below');
    setTarget(calculateTarget(newInstrument, changePct));
  }

  function handleSave(): void {
    if (!condition || !dispatch(armAlarm(condition, alarm?.id))) return;
    showToast({ kind: 'success', message: t('alarms.saved') });
    onClose();
  }

  function handleDelete(deletedAlarm: Alarm): void {
    dispatch(deleteAlarm(deletedAlarm));
    onClose();
  }

  return (
    <>
      <View style={layout.splitRow}>
        <InstrumentPicker
          instrument={instrument}
          onSelect={(newInstrument) => applyPreset(newInstrument, DEFAULT_CHANGE_PCT)}
        />
        <ChipGroup>
          {PRICE_SIDES.map((value) => (
            <Chip
              key={value}
              label={t(`market.side.${value}`)}
              isSelected={value === side}
              onPress={() => setSide(value)}
            />
          ))}
        </ChipGroup>
      </View>
      <SegmentedControl
        options={ALARM_DIRECTIONS.map((value) => ({
          value,
          label: t(`alarms.direction.${value}`),
        }))}
        selectedValue={direction}
        onSelect={setDirection}
      />
      <TextField
        {...targetInputProps}
        aria-label={t('alarms.target')}
        label={joinDetails(
          t('alarms.target'),
          rate && t('alarms.now', { price: formatPrice(rate[side], instrument.kind) }),
        )}
        variant="title"
        errorMessage={condition ? undefined : t('alarms.invalidTarget')}
      />
      {rate && (
        <ChipGroup>
          {PRESET_CHANGES_PCT.map((changePct) => (
            <Chip
              key={changePct}
              role="button"
              isNarrow
              label={formatWithSign(changePct, (percent) => formatPercent(percent, 0))}
              onPress={() => applyPreset(instrument, changePct)}
            />
          ))}
        </ChipGroup>
      )}
      {condition && (
        <AppText color="textSecondary">
          {t(`alarms.summary.${direction}`, {
            name,
            side: t(`alarms.sideInSentence.${side}`),
            target: formatPrice(condition.target, instrument.kind),
          })}
        </AppText>
      )}
      {condition && rate && calculateRemainingPct(condition, rate) === 0 && (
        <Banner icon="alert-circle-outline" message={t('alarms.alreadyReached')} />
      )}
      <View style={layout.row}>
        {alarm && (
          <Button
            variant="destructive"
            label={t('alarms.delete')}
            onPress={() => handleDelete(alarm)}
          />
        )}
        <Button
          label={t('common.save')}
          isDisabled={!condition}
          onPress={handleSave}
          style={layout.fill}
        />
      </View>
    </>
  );
}
