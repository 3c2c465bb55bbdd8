import { OnboardingScreen } from '../../screens/account/OnboardingScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';

export const routes = [
  { name: 'SignIn', path: 'sign-in', screen: () => SignInScreen, sheet: true },
  { name: 'Onboarding', path: 'welcome', screen: () => OnboardingScreen },
];
