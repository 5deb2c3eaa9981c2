import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { GAP, layout, RADIUS, useIsCompact } from '../theme/layout';
import { createThemedStyles, useColors } from '../theme/ThemeContext';

const TAB_ICONS = {
  Markets: 'stats-chart',
  Map: 'map',
  Finder: 'search',
  Alarms: 'notifications',
  More: 'grid',
} as const;
const BAR_INSET = 12;
const ACTIVE_CIRCLE_SIZE = 42;
const ICON_SLOT_HEIGHT = 26;

interface TabProps {
  name: keyof typeof TAB_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected ? (
        <View style={[layout.center, styles.activeCircle]}>
          <Icon name={TAB_ICONS[name]} color="iconOnAccent" />
        </View>
      ) : (
        <View style={[layout.center, styles.iconSlot]}>
          <Icon name={`${TAB_ICONS[name]}-outline`} color="textSecondary" />
        </View>
      )}
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accentText' : 'textSecondary'}
        shrinksToFit
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: isCompact ? 10 : 11 }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { background } = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, BAR_INSET) }]}
    >
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.7]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabProps['name']}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: BAR_INSET,
    bottom: 0,
    paddingTop: GAP,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 18px ${colors.shadowStrong}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  iconSlot: { height: ICON_SLOT_HEIGHT },
  activeCircle: {
    width: ACTIVE_CIRCLE_SIZE,
    height: ACTIVE_CIRCLE_SIZE,
    top: -5,
    marginTop: ICON_SLOT_HEIGHT - ACTIVE_CIRCLE_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 5px ${colors.accentHalo}, 0 3px 10px ${colors.accentBorder}`,
  },
}));
