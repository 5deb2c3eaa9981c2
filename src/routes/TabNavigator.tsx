import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AlarmsScreen } from '../screens/Alarms/AlarmsScreen';
import { FinderScreen } from '../screens/Finder/FinderScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { MarketsScreen } from '../screens/Markets/MarketsScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { PushRouter } from './PushRouter';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <FloatingTabBar {...props} />,
  layout: ({ children }) => <PushRouter>{children}</PushRouter>,
  screenOptions: { headerShown: false },
  screens: {
    Markets: { screen: MarketsScreen, linking: '' },
    Map: { screen: MapScreen, linking: 'map' },
    Finder: { screen: FinderScreen, linking: 'finder' },
    Alarms: { screen: AlarmsScreen, linking: 'alarms' },
    More: { screen: MoreScreen, linking: 'more' },
  },
});
