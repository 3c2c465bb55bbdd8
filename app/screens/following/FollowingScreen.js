import { Screen, TopHeader } from '../../components/ui';

export function FollowingScreen() {
  return <Screen tab header={<TopHeader />} />;
}
