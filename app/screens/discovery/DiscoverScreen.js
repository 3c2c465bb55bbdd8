import { Screen, TopHeader } from '../../components/ui';

export function DiscoverScreen() {
  return <Screen tab header={<TopHeader />} />;
}
