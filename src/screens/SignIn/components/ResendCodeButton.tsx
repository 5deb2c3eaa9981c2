import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestEmailCodeMutation } from '../../../api/generated';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useRequestFeedback } from '../../../modules/connection/useRequestFeedback';

const RESEND_DELAY_SECONDS = 60;

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const reportOutcome = useRequestFeedback();
  const [requestEmailCode, { isLoading }] = useRequestEmailCodeMutation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    // Measured from a start time, because timers pause while the user is in their mail app.
    const startTime = Date.now();
    const timer = setInterval(
      () => setRemainingSeconds(RESEND_DELAY_SECONDS - Math.round((Date.now() - startTime) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    if (!(await reportOutcome(requestEmailCode({ email }), t('signIn.codeResent')))) return;
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    onResent();
  }

  if (isWaiting)
    return (
      <Caption variant="label" align="center">
        {t('signIn.resendCountdown', { seconds: remainingSeconds })}
      </Caption>
    );
  return (
    <Button
      variant="secondary"
      label={t('signIn.resend')}
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
}
