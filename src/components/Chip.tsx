import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { layout, MIN_TOUCH_SIZE, RADIUS, SCREEN_GUTTER } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** `radio` is one of a set, `checkbox` toggles by itself, `button` has no state. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  /** Reduces the padding, for many short labels in one `ChipGroup`. */
  isNarrow?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  role = 'radio',
  icon,
  isNarrow = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          layout.tightRow,
          styles.pill,
          isNarrow && styles.narrowPill,
          isSelected && styles.selectedPill,
        ]}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant={isSelected ? 'labelStrong' : 'label'} color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Chips that share the available width and wrap when it is too small. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

/** Chips on one line that scrolls past the screen gutter. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View style={[layout.gutter, styles.line]}>{children}</View>
    </ScrollView>
  );
}

const PILL_HEIGHT = 34;
// Cancels the invisible part of the touch target, so that visible gaps stay even.
const TARGET_OVERHANG = (PILL_HEIGHT - MIN_TOUCH_SIZE) / 2;

const useStyles = createThemedStyles((colors) => ({
  target: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
  disabled: { opacity: 0.45 },
  pill: {
    justifyContent: 'center',
    minHeight: PILL_HEIGHT,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowPill: { paddingHorizontal: 4 },
  selectedPill: { borderColor: colors.accentBorder, backgroundColor: colors.accentSurface },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: TARGET_OVERHANG },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_GUTTER,
    marginVertical: TARGET_OVERHANG,
  },
  line: { flexDirection: 'row', gap: 6 },
}));
