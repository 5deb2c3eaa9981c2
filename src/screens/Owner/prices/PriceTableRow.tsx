import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Instrument, OwnerShop } from '../../../api/generated';
import { FieldError } from '../../../components/FieldError';
import { RowLead } from '../../../components/RowLead';
import { Touchable } from '../../../components/Touchable';
import { InstrumentIdentity } from '../../../modules/instruments/InstrumentIdentity';
import { PRICE_SIDES, type PricePair } from '../../../modules/money/tradeDirection';
import { layout, MIN_TOUCH_SIZE } from '../../../theme/layout';
import { PriceCell } from './PriceCell';
import { ResumeAutopilotButton, StopQuotingSheet } from './QuoteActions';
import { QuoteStatus } from './QuoteStatus';
import type { PriceEditor } from './usePriceEditor';

interface PriceTableRowProps {
  shop: OwnerShop;
  instrument: Instrument;
  editor: PriceEditor;
}

export function PriceTableRow({ shop, instrument, editor }: PriceTableRowProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { code } = instrument;
  const quote = shop.quotes.find(({ instrumentCode }) => instrumentCode === code);
  const draft = editor.draftsByCode[code];
  const prices = draft ?? { buy: quote?.buy ?? null, sell: quote?.sell ?? null };
  const errorMessage =
    editor.errorsByCode[code] ??
    (shop.withheldCodes.includes(code) ? t('autopilot.withheld') : undefined);

  function changePrice(side: keyof PricePair, price: number | null): void {
    const newDraft = { ...prices, [side]: price };
    const isAbandoned = !quote && newDraft.buy === null && newDraft.sell === null;
    editor.setDraft(code, isAbandoned ? undefined : newDraft);
  }

  return (
    <View style={layout.listRow}>
      <RowLead>
        <Touchable disabled={!quote} onPress={() => setIsMenuOpen(true)} style={styles.identity}>
          <InstrumentIdentity
            instrument={instrument}
            subtitle={
              quote ? <QuoteStatus shop={shop} quote={quote} /> : t('ownerPrices.notQuoted')
            }
          />
        </Touchable>
      </RowLead>
      <View style={layout.tightRow}>
        {PRICE_SIDES.map((side) => (
          <PriceCell
            key={side}
            instrument={instrument}
            side={side}
            value={prices[side]}
            isEdited={draft !== undefined}
            isInvalid={errorMessage !== undefined}
            onChange={(price) => changePrice(side, price)}
          />
        ))}
      </View>
      <View style={styles.notes}>
        <FieldError message={errorMessage} />
        {quote?.source === 'manual' && <ResumeAutopilotButton shop={shop} instrumentCode={code} />}
      </View>
      {isMenuOpen && (
        <StopQuotingSheet
          instrument={instrument}
          onStopped={() => editor.setDraft(code)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  notes: { width: '100%', alignItems: 'flex-start' },
});
