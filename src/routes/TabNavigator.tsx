import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FinderScreen } from '../screens/Finder/FinderScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { MarketsScreen } from '../screens/Markets/MarketsScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { FloatingTabBar } from './FloatingTabBar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <FloatingTabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Markets: { screen: MarketsScreen, linking: '' },
    Map: { screen: MapScreen, linking: 'map' },
    Finder: { screen: FinderScreen, linking: 'finder' },
    More: { screen: MoreScreen, linking: 'more' },
  },
});
