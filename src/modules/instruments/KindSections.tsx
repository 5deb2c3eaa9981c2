import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Instrument } from '../../api/generated';
import { RowGroup } from '../../components/Card';
import { layout } from '../../theme/layout';
import { INSTRUMENT_KINDS, KindHeader } from './KindHeader';

interface KindSectionsProps {
  instruments: Instrument[];
  renderRow: (instrument: Instrument) => ReactNode;
  /** Appears at the end of each section header. */
  headerAccessory?: ReactNode;
}

/** One titled card of rows for the currencies and one for the gold types. Omits an empty one. */
export function KindSections({
  instruments,
  renderRow,
  headerAccessory,
}: KindSectionsProps): ReactNode {
  return INSTRUMENT_KINDS.map((kind) => {
    const instrumentsOfKind = instruments.filter((instrument) => instrument.kind === kind);
    return (
      instrumentsOfKind.length > 0 && (
        <View key={kind} style={layout.stack}>
          <KindHeader kind={kind}>{headerAccessory}</KindHeader>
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
