import { Header, Screen } from '../../components/ui';

export function ProfileScreen() {
  return <Screen header={<Header />} />;
}
