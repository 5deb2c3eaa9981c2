import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BanksScreen } from '../screens/Banks/BanksScreen';
import { ConverterScreen } from '../screens/Converter/ConverterScreen';
import { InstrumentDetailScreen } from '../screens/InstrumentDetail/InstrumentDetailScreen';
import { ShopDetailScreen } from '../screens/ShopDetail/ShopDetailScreen';
import { TabNavigator } from './TabNavigator';

export const RootStack = createNativeStackNavigator({
  // Each screen draws the app's own header through `Screen`.
  screenOptions: { headerShown: false },
  screens: {
    Tabs: TabNavigator,
    InstrumentDetail: { screen: InstrumentDetailScreen, linking: 'instruments/:instrumentCode' },
    ShopDetail: { screen: ShopDetailScreen, linking: 'shops/:shopId' },
    Banks: { screen: BanksScreen, linking: 'banks/:instrumentCode' },
    Converter: { screen: ConverterScreen, linking: 'converter' },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation` in every screen, without the screens importing this layer.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
