import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Instrument,
  type OwnerShop,
  useSaveAutopilotMutation,
  useWithdrawQuoteMutation,
} from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextButton } from '../../../components/TextButton';
import { useRequestFeedback } from '../../../modules/connection/useRequestFeedback';
import { useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';

/** Offered where a manual edit has turned a rule off while the master switch is on. */
export function ResumeAutopilotButton({
  shop,
  instrumentCode,
}: {
  shop: OwnerShop;
  instrumentCode: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const reportOutcome = useRequestFeedback();
  const [saveAutopilot] = useSaveAutopilotMutation();
  const rule = shop.rules.find((candidate) => candidate.instrumentCode === instrumentCode);
  if (!shop.autopilot || !rule) return null;

  return (
    <TextButton
      label={t('autopilot.resume')}
      trailingIcon="flash"
      onPress={() =>
        reportOutcome(saveAutopilot({ autopilot: true, rules: [{ ...rule, enabled: true }] }))
      }
    />
  );
}

interface StopQuotingSheetProps {
  instrument: Instrument;
  onStopped: () => void;
  onClose: () => void;
}

export function StopQuotingSheet({
  instrument,
  onStopped,
  onClose,
}: StopQuotingSheetProps): ReactElement {
  const { t } = useTranslation();
  const reportOutcome = useRequestFeedback();
  const { name } = useInstrumentLabels(instrument);
  const [withdrawQuote, { isLoading }] = useWithdrawQuoteMutation();

  async function stopQuoting(): Promise<void> {
    if (await reportOutcome(withdrawQuote(instrument.code), t('ownerPrices.stopped'))) onStopped();
    onClose();
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <AppText color="textSecondary">{t('ownerPrices.stopMessage')}</AppText>
      <Button
        variant="destructive"
        label={t('ownerPrices.stop')}
        isLoading={isLoading}
        onPress={stopQuoting}
      />
    </Sheet>
  );
}
