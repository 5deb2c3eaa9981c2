import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { OptionRow } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n/useLanguage';
import { layout, MIN_TOUCH_SIZE, RADIUS, useIsCompact } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { useInstruments } from './catalogueSlice';
import { InstrumentIcon } from './InstrumentIcon';
import { InstrumentIdentity } from './InstrumentIdentity';
import { getInstrumentLabels, useInstrumentLabels } from './instrumentLabels';
import { searchInstruments } from './searchInstruments';

interface InstrumentPickerProps {
  instrument: Instrument;
  onSelect: (instrument: Instrument) => void;
  excludedCodes?: string[];
}

interface InstrumentSheetProps extends Omit<InstrumentPickerProps, 'instrument'> {
  selectedCode?: string;
  onClose: () => void;
}

export function NoMatchState({
  query,
  onClear,
}: {
  query: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('market.noMatchTitle')}
      message={t('market.noMatchMessage', { query })}
      action={{ label: t('market.showAll'), onPress: onClear }}
    />
  );
}

export function InstrumentSheet({
  selectedCode,
  excludedCodes = [],
  onSelect,
  onClose,
}: InstrumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const matches = searchInstruments(useInstruments(), query).filter(
    ({ code }) => code === selectedCode || !excludedCodes.includes(code),
  );

  function handleSelect(instrument: Instrument): void {
    onSelect(instrument);
    onClose();
  }

  return (
    <Sheet title={t('market.chooseInstrument')} onClose={onClose} isFullHeight>
      <SearchField
        placeholder={t('market.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 && <NoMatchState query={query} onClear={() => setQuery('')} />}
      <View role="radiogroup">
        {matches.map((instrument) => (
          <OptionRow
            key={instrument.code}
            label={getInstrumentLabels(instrument, language, t).name}
            isSelected={instrument.code === selectedCode}
            onPress={() => handleSelect(instrument)}
          >
            <InstrumentIdentity instrument={instrument} />
          </OptionRow>
        ))}
      </View>
    </Sheet>
  );
}

/** A pill that shows `instrument` and opens a searchable sheet of the catalogue. */
export function InstrumentPicker({
  instrument,
  ...sheetProps
}: InstrumentPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, title } = useInstrumentLabels(instrument);
  const isCompact = useIsCompact();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('market.changeInstrument', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        {!isCompact && <InstrumentIcon instrumentCode={instrument.code} size={26} />}
        <AppText variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={15} />
      </Touchable>
      {isOpen && (
        <InstrumentSheet
          {...sheetProps}
          selectedCode={instrument.code}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The counterpart of `InstrumentPicker` beside an amount in lira. */
export function LiraPill(): ReactElement {
  return (
    <View style={useStyles().pill}>
      <InstrumentIcon instrumentCode="TRY" size={26} />
      <AppText variant="bodyStrong">TRY</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 9,
    paddingRight: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
