import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme/colors';
import { formatWithSign, useNumberFormat } from '../money/numberFormat';

export function getChangeTone(change: number): Tone {
  if (change === 0) return 'neutral';
  return change > 0 ? 'positive' : 'negative';
}

export function ChangeBadge({ changePct }: { changePct: number }): ReactElement {
  const { formatPercent } = useNumberFormat();
  return <Badge label={formatWithSign(changePct, formatPercent)} tone={getChangeTone(changePct)} />;
}
