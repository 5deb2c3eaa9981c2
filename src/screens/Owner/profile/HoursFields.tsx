import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayHours } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Toggle } from '../../../components/Toggle';
import { useLanguage } from '../../../i18n/useLanguage';
import { parseTypedTime, type ShopFormValues } from '../../../modules/owner/shopForm';
import { formatDayName } from '../../../modules/shops/hoursFormat';
import { layout } from '../../../theme/layout';
import { CellInput } from '../components/CellInput';

interface TimeInputProps {
  day: number;
  boundary: 'open' | 'close';
}

function TimeInput({ day, boundary }: TimeInputProps): ReactElement {
  const { t } = useTranslation();
  const dayName = formatDayName(day, useLanguage());
  const { control } = useFormContext<ShopFormValues>();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: `hours.${day}.${boundary}`,
    rules: { validate: (text) => parseTypedTime(text) !== null },
  });
  return (
    <CellInput
      aria-label={t(`owner.${boundary}Time`, { day: dayName })}
      width={62}
      isInvalid={fieldState.invalid}
      inputMode="numeric"
      maxLength={5}
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      onBlur={() => onChange(parseTypedTime(value) ?? value)}
    />
  );
}

function DayRow({ dayHours }: { dayHours: DayHours }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ShopFormValues>();
  const { day, closed } = dayHours;
  const dayName = formatDayName(day, useLanguage());

  function describeHours(): string | null {
    const [open, close] = [parseTypedTime(dayHours.open), parseTypedTime(dayHours.close)];
    if (closed) return t('shop.closed');
    if (!open || !close) return t('owner.timeFormat');
    if (open === close) return t('shop.allDay');
    return close < open ? t('owner.overnight') : null;
  }

  const note = describeHours();
  return (
    <View style={[layout.listRow, styles.row]}>
      <View style={styles.dayName}>
        <AppText variant="bodyStrong">{dayName}</AppText>
        {note && <Caption>{note}</Caption>}
      </View>
      <View style={layout.tightRow}>
        {!closed && <TimeInput day={day} boundary="open" />}
        {!closed && <TimeInput day={day} boundary="close" />}
        <Toggle
          label={dayName}
          isChecked={!closed}
          onChange={(isOpen) => setValue(`hours.${day}.closed`, !isOpen, { shouldDirty: true })}
        />
      </View>
    </View>
  );
}

export function HoursFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ShopFormValues>();
  const hours = useWatch({ control, name: 'hours' });
  const firstOpenDay = hours.find(({ closed }) => !closed);

  function applyToAllDays(changes: Partial<DayHours>): void {
    setValue(
      'hours',
      hours.map((dayHours) => ({ ...dayHours, ...changes, day: dayHours.day })),
      { shouldDirty: true },
    );
  }

  return (
    <>
      <ChipGroup>
        <Chip
          role="button"
          icon="copy-outline"
          label={t('owner.copyToAllDays')}
          isDisabled={!firstOpenDay}
          onPress={() => applyToAllDays({ ...firstOpenDay })}
        />
        <Chip
          role="button"
          icon="time-outline"
          label={t('shop.openAllDay')}
          onPress={() => applyToAllDays({ open: '00:00', close: '00:00', closed: false })}
        />
      </ChipGroup>
      <RowGroup>
        {hours.map((dayHours) => (
          <DayRow key={dayHours.day} dayHours={dayHours} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  dayName: { flexGrow: 1, flexBasis: 80 },
});
