import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FinderScreen } from '../screens/Finder/FinderScreen';
import { MarketsScreen } from '../screens/Markets/MarketsScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { FloatingTabBar } from './FloatingTabBar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <FloatingTabBar {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screens: {
    Markets: { screen: MarketsScreen, linking: '' },
    Finder: { screen: FinderScreen, linking: 'finder' },
    More: { screen: MoreScreen, linking: 'more' },
  },
});
