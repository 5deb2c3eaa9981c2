import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, SCREEN_GUTTER } from '../theme/layout';
import { GroupedRow } from './Card';
import { KeyboardAwareContainer } from './KeyboardAwareContainer';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface GroupedListProps<Item> extends PropsWithChildren {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** The virtualised body of a `Screen`: `children` scroll above one card of rows. */
export function GroupedList<Item>({
  items,
  getKey,
  renderRow,
  onRefresh,
  children,
}: GroupedListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={items.length}>
          {renderRow(item, index)}
        </GroupedRow>
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      // Live prices reorder the rows; the default would scroll to follow the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderScrollComponent={KeyboardAwareContainer}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: GAP, paddingBottom: GAP } });
