import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Instrument, InstrumentKind } from '../../api/generated';
import { RowGroup } from '../../components/Card';
import { layout } from '../../theme/layout';
import { INSTRUMENT_KINDS, KindHeader } from './KindHeader';

interface KindSectionsProps {
  instruments: Instrument[];
  renderRow: (instrument: Instrument) => ReactNode;
  /** Appears at the end of each section header. */
  headerAccessory?: ReactNode;
  /** The sections to show, in order. */
  kinds?: InstrumentKind[];
  /** Appears between a section's header and its card. */
  notes?: Partial<Record<InstrumentKind, ReactNode>>;
}

/** One titled card of rows for the currencies and one for the gold types. Omits an empty one. */
export function KindSections({
  instruments,
  renderRow,
  headerAccessory,
  kinds = INSTRUMENT_KINDS,
  notes,
}: KindSectionsProps): ReactNode {
  return kinds.map((kind) => {
    const instrumentsOfKind = instruments.filter((instrument) => instrument.kind === kind);
    return (
      instrumentsOfKind.length > 0 && (
        <View key={kind} style={layout.stack}>
          <KindHeader kind={kind}>{headerAccessory}</KindHeader>
          {notes?.[kind]}
          <RowGroup>
            {instrumentsOfKind.map((instrument) => (
              <Fragment key={instrument.code}>{renderRow(instrument)}</Fragment>
            ))}
          </RowGroup>
        </View>
      )
    );
  });
}
