import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Instrument } from '../../api/generated';
import { Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useLanguage } from '../../i18n/useLanguage';
import { ConnectionBanner } from '../../modules/connection/ConnectionBanner';
import { AMOUNT_RULES, LIRA_PRESETS } from '../../modules/finder/amountRules';
import { startSingleSearch } from '../../modules/finder/finderSlice';
import { useInstrument } from '../../modules/instruments/catalogueSlice';
import { formatQuantity, useInstrumentLabels } from '../../modules/instruments/instrumentLabels';
import { InstrumentPicker, LiraPill } from '../../modules/instruments/InstrumentPicker';
import { AmountField } from '../../modules/money/AmountField';
import { AmountPresets } from '../../modules/money/AmountPresets';
import { useNumberFormat } from '../../modules/money/numberFormat';
import { calculateMid } from '../../modules/money/priceMath';
import { MarketDataFallbackScreen } from '../../modules/rates/MarketDataFallback';
import { useRate } from '../../modules/rates/ratesSlice';
import { useAppDispatch } from '../../store/hooks';
import { layout, RADIUS } from '../../theme/layout';
import { SwapDivider } from './components/SwapDivider';
import { convertAmounts, type ConverterField, type ConverterInput } from './convertAmounts';

interface ConverterProps {
  instrument: Instrument;
  onSelectInstrument: (instrument: Instrument) => void;
}

function Converter({ instrument, onSelectInstrument }: ConverterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatPrice, formatTotal } = useNumberFormat();
  const { name } = useInstrumentLabels(instrument);
  const rate = useRate(instrument.code);
  const [input, setInput] = useState<ConverterInput>({ field: 'instrument', amount: 100 });
  const [topField, setTopField] = useState<ConverterField>('instrument');
  const bottomField = topField === 'lira' ? 'instrument' : 'lira';
  const mid = rate && calculateMid(rate);
  const amounts = convertAmounts(input, mid);

  function openFinder(): void {
    dispatch(startSingleSearch({ instrumentCode: instrument.code, amount: amounts.instrument }));
    navigation.navigate('Tabs', { screen: 'Finder' }, { pop: true });
  }

  function renderField(field: ConverterField): ReactElement {
    const isLira = field === 'lira';
    return (
      <AmountField
        key={field}
        label={isLira ? t('converter.lira') : name}
        amount={amounts[field]}
        onChange={(amount) => setInput({ field, amount })}
        formatValue={isLira ? formatTotal : undefined}
        errorMessage={
          input.field === field && input.amount === null ? t('converter.invalidAmount') : undefined
        }
      >
        {isLira ? (
          <LiraPill />
        ) : (
          <InstrumentPicker instrument={instrument} onSelect={onSelectInstrument} />
        )}
      </AmountField>
    );
  }

  return (
    <ScrollContent footer={<Button icon="search" label={t('finder.title')} onPress={openFinder} />}>
      <ConnectionBanner />
      <Card style={{ borderRadius: RADIUS.panel }}>
        {renderField(topField)}
        <SwapDivider onPress={() => setTopField(bottomField)} />
        {renderField(bottomField)}
        {mid === undefined ? (
          <Banner icon="alert-circle-outline" message={t('converter.noRate', { name })} />
        ) : (
          <Badge
            tone="accent"
            label={`${formatQuantity(1, instrument, language, t)} = ${formatPrice(mid, instrument.kind)} TRY`}
          />
        )}
      </Card>
      <AmountPresets
        presets={topField === 'lira' ? LIRA_PRESETS : AMOUNT_RULES[instrument.unit].presets}
        amount={amounts[topField]}
        onSelect={(amount) => setInput({ field: topField, amount })}
      />
      <Caption align="center" style={layout.gutter}>
        {t('converter.note')}
      </Caption>
    </ScrollContent>
  );
}

export function ConverterScreen(): ReactElement {
  const { t } = useTranslation();
  const [instrumentCode, setInstrumentCode] = useState('USD');
  const instrument = useInstrument(instrumentCode);
  if (!instrument) return <MarketDataFallbackScreen title={t('converter.title')} />;
  return (
    <Screen title={t('converter.title')}>
      <Converter
        instrument={instrument}
        onSelectInstrument={({ code }) => setInstrumentCode(code)}
      />
    </Screen>
  );
}
