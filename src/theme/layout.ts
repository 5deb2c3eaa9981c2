import { StyleSheet, useWindowDimensions } from 'react-native';

export const SCREEN_GUTTER = 14;
export const GAP = 10;
const ROW_HEIGHT = 60;
export const MIN_TOUCH_SIZE = 44;

export const RADIUS = { badge: 8, control: 12, card: 16, panel: 20, sheet: 24, pill: 999 } as const;

/** Colourless flexbox primitives that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  /** Children go to opposite ends, or onto separate lines when they do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  /** The trailing figures of a list row, which wrap at a large font scale. */
  figures: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP,
  },
  stack: { gap: GAP },
  center: { alignItems: 'center', justifyContent: 'center' },
  alignEnd: { alignItems: 'flex-end' },
  gutter: { paddingHorizontal: SCREEN_GUTTER },
  listRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 8,
  },
});

const COMPACT_WIDTH = 350;

/** True where a row has little room for text: on a narrow phone, or at a large font scale. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
