import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useOnboardingStep } from '../modules/onboarding/onboardingSlice';
import { useUser } from '../modules/session/sessionSlice';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { DeleteAccountScreen } from '../screens/Account/DeleteAccountScreen';
import { NotificationSettingsScreen } from '../screens/Alarms/NotificationSettingsScreen';
import { BanksScreen } from '../screens/Banks/BanksScreen';
import { ConverterScreen } from '../screens/Converter/ConverterScreen';
import { InstrumentDetailScreen } from '../screens/InstrumentDetail/InstrumentDetailScreen';
import { MarketPulseScreen } from '../screens/MarketPulse/MarketPulseScreen';
import { AgeGateScreen } from '../screens/Onboarding/AgeGateScreen';
import { WelcomeScreen } from '../screens/Onboarding/WelcomeScreen';
import { AutopilotSettingsScreen } from '../screens/Owner/AutopilotSettingsScreen';
import { OwnerScreen } from '../screens/Owner/OwnerScreen';
import { LegalDocumentScreen } from '../screens/Privacy/LegalDocumentScreen';
import { LicensesScreen } from '../screens/Privacy/LicensesScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ShopDetailScreen } from '../screens/ShopDetail/ShopDetailScreen';
import { EmailCodeScreen } from '../screens/SignIn/EmailCodeScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignUpScreen } from '../screens/SignIn/SignUpScreen';
import { TabNavigator } from './TabNavigator';

const useIsAgeGateStep = (): boolean => useOnboardingStep() === 'ageGate';
const useIsWelcomeStep = (): boolean => useOnboardingStep() === 'welcome';
const useIsOnboarded = (): boolean => useOnboardingStep() === 'complete';

function useCanSignIn(): boolean {
  const isAgeGateStep = useIsAgeGateStep();
  return useUser() === null && !isAgeGateStep;
}

function useIsSignedIn(): boolean {
  const isOnboarded = useIsOnboarded();
  return useUser() !== null && isOnboarded;
}

/**
 * A group's screens leave the stack when its condition turns false. Signing in thus returns the
 * user to where they were, and losing the session closes the screens that need it.
 */
export const RootStack = createNativeStackNavigator({
  // Each screen draws the app's own header through `Screen`.
  screenOptions: { headerShown: false },
  groups: {
    AgeGate: { if: useIsAgeGateStep, screens: { AgeGate: AgeGateScreen } },
    Welcome: { if: useIsWelcomeStep, screens: { Welcome: WelcomeScreen } },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs: TabNavigator,
        InstrumentDetail: {
          screen: InstrumentDetailScreen,
          linking: 'instruments/:instrumentCode',
        },
        ShopDetail: { screen: ShopDetailScreen, linking: 'shops/:shopId' },
        Banks: { screen: BanksScreen, linking: 'banks/:instrumentCode' },
        Converter: { screen: ConverterScreen, linking: 'converter' },
        NotificationSettings: NotificationSettingsScreen,
        MarketPulse: { screen: MarketPulseScreen, linking: 'polls' },
        Owner: { screen: OwnerScreen, linking: 'owner' },
        Privacy: PrivacyScreen,
        Licenses: LicensesScreen,
      },
    },
    Guest: {
      if: useCanSignIn,
      screens: { SignIn: SignInScreen, EmailCode: EmailCodeScreen, SignUp: SignUpScreen },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Account: AccountScreen,
        DeleteAccount: DeleteAccountScreen,
        AutopilotSettings: AutopilotSettingsScreen,
      },
    },
    Public: { screens: { LegalDocument: LegalDocumentScreen } },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation` in every screen, without the screens importing this layer.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
