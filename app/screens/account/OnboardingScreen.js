import { Header, Screen } from '../../components/ui';

export function OnboardingScreen() {
  return <Screen header={<Header />} />;
}
