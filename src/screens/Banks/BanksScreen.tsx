import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Instrument } from '../../api/generated';
import { Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { Chip, ChipScroller } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useLanguage } from '../../i18n/useLanguage';
import { useBankRates } from '../../modules/banks/useBankRates';
import { ConnectionBanner } from '../../modules/connection/ConnectionBanner';
import { LoadFallback } from '../../modules/connection/LoadFallback';
import { useRefetch } from '../../modules/connection/refetchQueries';
import { useInstrument, useInstruments } from '../../modules/instruments/catalogueSlice';
import {
  getInstrumentLabels,
  useInstrumentLabels,
} from '../../modules/instruments/instrumentLabels';
import { InstrumentPicker } from '../../modules/instruments/InstrumentPicker';
import { TradeDirectionToggle } from '../../modules/preferences/TradeDirectionToggle';
import { getBestQuote } from '../../modules/quotes/rankQuotes';
import { MarketDataFallbackScreen } from '../../modules/rates/MarketDataFallback';
import { useServerNow } from '../../modules/time/clockSlice';
import { formatTimestamp } from '../../modules/time/timeFormat';
import { BankColumnTitles, BankRow } from './components/BankRow';
import { ShopComparisonCard } from './components/ShopComparisonCard';

const SHORTCUT_CODES = ['USD', 'EUR', 'GBP', 'GRAM_GOLD'];

interface BankTableProps {
  instrument: Instrument;
  onSelectInstrument: (instrument: Instrument) => void;
}

function BankTable({ instrument, onSelectInstrument }: BankTableProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useServerNow();
  const refetch = useRefetch();
  const shortcuts = useInstruments().filter(
    ({ code }) => SHORTCUT_CODES.includes(code) && code !== instrument.code,
  );
  const { name } = useInstrumentLabels(instrument);
  const { rankedRates, banksWithoutRate, status } = useBankRates(instrument);
  const bestRate = getBestQuote(rankedRates);
  const lastUpdateTime = Math.max(0, ...rankedRates.map((rate) => Date.parse(rate.updatedAt)));

  return (
    <ScrollContent onRefresh={refetch}>
      <ConnectionBanner />
      <TradeDirectionToggle />
      <View style={styles.instruments}>
        <ChipScroller>
          <InstrumentPicker instrument={instrument} onSelect={onSelectInstrument} />
          {shortcuts.map((shortcut) => (
            <Chip
              key={shortcut.code}
              role="button"
              label={getInstrumentLabels(shortcut, language, t).title}
              onPress={() => onSelectInstrument(shortcut)}
            />
          ))}
        </ChipScroller>
      </View>
      {bestRate && <ShopComparisonCard instrument={instrument} bestBankRate={bestRate} />}
      {status === 'ready' ? (
        <>
          {lastUpdateTime > 0 ? (
            <Caption align="center">
              {t('connection.lastUpdated', {
                time: formatTimestamp(lastUpdateTime, now, language),
              })}
            </Caption>
          ) : (
            <Banner
              icon="information-circle-outline"
              tone="neutral"
              message={t('banks.noRates', { name })}
            />
          )}
          <RowGroup>
            <BankColumnTitles />
            {rankedRates.map((rate) => (
              <BankRow
                key={rate.bankCode}
                bankName={rate.bankName}
                rate={rate}
                kind={instrument.kind}
                isBest={rate === bestRate}
              />
            ))}
            {banksWithoutRate.map((bank) => (
              <BankRow key={bank.bankCode} bankName={bank.bankName} kind={instrument.kind} />
            ))}
          </RowGroup>
        </>
      ) : (
        <LoadFallback status={status} />
      )}
    </ScrollContent>
  );
}

export function BanksScreen({
  route,
}: StaticScreenProps<{ instrumentCode: string }>): ReactElement {
  const { t } = useTranslation();
  const [instrumentCode, setInstrumentCode] = useState(route.params.instrumentCode);
  const instrument = useInstrument(instrumentCode);
  if (!instrument) return <MarketDataFallbackScreen title={t('banks.title')} />;
  return (
    <Screen title={t('banks.title')}>
      <BankTable
        instrument={instrument}
        onSelectInstrument={({ code }) => setInstrumentCode(code)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ instruments: { paddingVertical: 5 } });
