import { Header, Screen } from '../../components/ui';

export function SignInScreen() {
  return <Screen header={<Header />} />;
}
