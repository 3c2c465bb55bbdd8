import { Screen, TopHeader } from '../../components/ui';

export function ActivitiesScreen() {
  return <Screen tab header={<TopHeader />} />;
}
