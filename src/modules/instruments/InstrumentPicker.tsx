import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Instrument } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { layout, MIN_TOUCH_SIZE, RADIUS, useIsCompact } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { InstrumentIcon } from './InstrumentIcon';
import { useInstrumentLabels } from './instrumentLabels';
import { InstrumentSheet } from './InstrumentSheet';

interface InstrumentPickerProps {
  instrument: Instrument;
  onSelect: (instrument: Instrument) => void;
  excludedCodes?: string[];
}

/** A pill that shows `instrument` and opens a searchable sheet of the catalogue. */
export function InstrumentPicker({
  instrument,
  ...sheetProps
}: InstrumentPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, title } = useInstrumentLabels(instrument);
  const isCompact = useIsCompact();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('market.changeInstrument', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        {!isCompact && <InstrumentIcon instrumentCode={instrument.code} size={26} />}
        <AppText variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={15} />
      </Touchable>
      {isOpen && (
        <InstrumentSheet
          {...sheetProps}
          selectedCode={instrument.code}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The counterpart of `InstrumentPicker` beside an amount in lira. */
export function LiraPill(): ReactElement {
  return (
    <View style={useStyles().pill}>
      <InstrumentIcon instrumentCode="TRY" size={26} />
      <AppText variant="bodyStrong">TRY</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 9,
    paddingRight: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
