import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../api/generated';
import { OptionRow } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useLanguage } from '../../i18n/useLanguage';
import { useInstruments } from './catalogueSlice';
import { InstrumentIdentity } from './InstrumentIdentity';
import { getInstrumentLabels } from './instrumentLabels';
import { NoMatchState } from './NoMatchState';
import { searchInstruments } from './searchInstruments';

interface InstrumentSheetProps {
  selectedCode?: string;
  excludedCodes?: string[];
  onSelect: (instrument: Instrument) => void;
  onClose: () => void;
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
