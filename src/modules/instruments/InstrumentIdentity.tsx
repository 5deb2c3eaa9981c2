import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Instrument } from '../../api/generated';
import { AppText, Caption } from '../../components/AppText';
import { RowLead } from '../../components/RowLead';
import { layout, useIsCompact } from '../../theme/layout';
import { InstrumentIcon } from './InstrumentIcon';
import { useInstrumentLabels } from './instrumentLabels';

interface InstrumentIdentityProps {
  instrument: Instrument;
  /** Replaces the instrument's own subtitle. */
  subtitle?: ReactNode;
}

/** The leading part of a list row: icon, title and subtitle. Takes the row's spare width. */
export function InstrumentIdentity({
  instrument,
  subtitle,
}: InstrumentIdentityProps): ReactElement {
  const labels = useInstrumentLabels(instrument);
  const isCompact = useIsCompact();
  return (
    <RowLead>
      {!isCompact && <InstrumentIcon instrumentCode={instrument.code} />}
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{labels.title}</AppText>
        <Caption>{subtitle ?? labels.subtitle}</Caption>
      </View>
    </RowLead>
  );
}
