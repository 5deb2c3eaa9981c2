import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GroupedList } from '../../components/GroupedList';
import { Screen, ScreenTitle } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { AlarmSheet } from '../../modules/alarms/AlarmSheet';
import { ConnectionBanner } from '../../modules/connection/ConnectionBanner';
import { useRefetch } from '../../modules/connection/refetchQueries';
import { useInstrument } from '../../modules/instruments/catalogueSlice';
import { InstrumentIcon } from '../../modules/instruments/InstrumentIcon';
import { useInstrumentLabels } from '../../modules/instruments/instrumentLabels';
import { DistancePrompt } from '../../modules/location/DistancePrompt';
import { useNumberFormat } from '../../modules/money/numberFormat';
import { TradeDirectionToggle } from '../../modules/preferences/TradeDirectionToggle';
import { QuotesFallback } from '../../modules/quotes/QuotesFallback';
import { ShopQuoteRow } from '../../modules/quotes/ShopQuoteRow';
import { useRankedQuotes } from '../../modules/quotes/useRankedQuotes';
import { MarketDataFallbackScreen } from '../../modules/rates/MarketDataFallback';
import { layout } from '../../theme/layout';
import { FavoriteButton } from './components/FavoriteButton';
import { PriceHistory } from './components/PriceHistory';
import { PriceSummary } from './components/PriceSummary';

function InstrumentDetail({ instrument }: { instrument: Instrument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refetch = useRefetch();
  const { formatPrice } = useNumberFormat();
  const { name } = useInstrumentLabels(instrument);
  const { rankedQuotes, status } = useRankedQuotes(instrument.code);
  const [isAlarmFormOpen, setIsAlarmFormOpen] = useState(false);
  const shopCount = rankedQuotes.length;

  return (
    <Screen
      title={
        <View style={[layout.row, layout.shrink]}>
          <InstrumentIcon instrumentCode={instrument.code} size={24} />
          <ScreenTitle>{name}</ScreenTitle>
        </View>
      }
      trailing={<FavoriteButton instrumentCode={instrument.code} />}
    >
      <GroupedList
        items={rankedQuotes}
        getKey={(quote) => quote.shopId}
        onRefresh={refetch}
        renderRow={(quote, index) => (
          <ShopQuoteRow
            quote={quote}
            rank={index + 1}
            bestPrice={(rankedQuotes[0] ?? quote).price}
            formatPrice={(price) => formatPrice(price, instrument.kind)}
          />
        )}
      >
        <ConnectionBanner />
        <Card>
          <PriceSummary instrument={instrument} />
          <PriceHistory instrument={instrument} />
        </Card>
        <TradeDirectionToggle />
        <SectionHeader
          icon="storefront"
          title={
            shopCount > 0 ? t('shop.count', { count: shopCount }) : t('instrumentDetail.shops')
          }
        >
          <TextButton
            label={t('banks.title')}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Banks', { instrumentCode: instrument.code })}
          />
        </SectionHeader>
        {shopCount > 0 ? (
          <DistancePrompt />
        ) : (
          <QuotesFallback status={status} instrument={instrument} />
        )}
      </GroupedList>
      <ScreenFooter>
        <Button
          icon="notifications"
          label={t('alarms.create')}
          onPress={() => setIsAlarmFormOpen(true)}
        />
      </ScreenFooter>
      {isAlarmFormOpen && (
        <AlarmSheet initialInstrument={instrument} onClose={() => setIsAlarmFormOpen(false)} />
      )}
    </Screen>
  );
}

export function InstrumentDetailScreen({
  route,
}: StaticScreenProps<{ instrumentCode: string }>): ReactElement {
  const instrument = useInstrument(route.params.instrumentCode);
  return instrument ? <InstrumentDetail instrument={instrument} /> : <MarketDataFallbackScreen />;
}
