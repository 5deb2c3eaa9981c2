import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../components/TextButton';
import { createDefaultItem } from '../../../modules/finder/amountRules';
import { MAX_BASKET_ITEM_COUNT } from '../../../modules/finder/basket';
import { finderItemsReplaced } from '../../../modules/finder/finderSlice';
import { InstrumentSheet } from '../../../modules/instruments/InstrumentSheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { layout } from '../../../theme/layout';

/** The last line of the search card: "Add another item", then `children`. */
export function SearchCardFooter({ children }: PropsWithChildren): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => state.finder.items);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (items.length >= MAX_BASKET_ITEM_COUNT) return null;

  return (
    <View style={[layout.splitRow, styles.footer]}>
      <TextButton
        color="textSecondary"
        label={t('basket.addItem')}
        trailingIcon="add"
        onPress={() => setIsPickerOpen(true)}
      />
      {children}
      {isPickerOpen && (
        <InstrumentSheet
          excludedCodes={items.map(({ instrumentCode }) => instrumentCode)}
          onSelect={(instrument) =>
            dispatch(finderItemsReplaced([...items, createDefaultItem(instrument)]))
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

// The buttons' touch targets overlap the card's padding.
const styles = StyleSheet.create({ footer: { marginTop: -6, marginBottom: -12 } });
