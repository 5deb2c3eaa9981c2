import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstrumentKind } from '../../api/generated';
import { SectionHeader } from '../../components/SectionHeader';

export const INSTRUMENT_KINDS: InstrumentKind[] = ['currency', 'gold'];

export const KIND_APPEARANCES = {
  currency: { icon: 'swap-horizontal', tone: 'positive' },
  gold: { icon: 'diamond', tone: 'gold' },
} as const;

export function KindHeader({
  kind,
  children,
}: PropsWithChildren<{ kind: InstrumentKind }>): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionHeader {...KIND_APPEARANCES[kind]} title={t(`market.kind.${kind}`)}>
      {children}
    </SectionHeader>
  );
}
