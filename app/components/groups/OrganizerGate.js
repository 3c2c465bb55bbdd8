import { isOrganizer } from '@activity-group-events/core/access.js';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useLiveGroup } from '../../hooks/groups/useGroup';
import { Empty, hasData, Header, Loaded, Screen } from '../ui';

/** Draws `children(group, query)` for an organizer, and for anyone else a screen that says why not. */
export function OrganizerGate({ groupId, title, children }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const query = useLiveGroup(groupId);
  if (hasData(query) && isOrganizer(query.data.myMembership)) return children(query.data, query);

  const view = {
    label: t('dashboard.view'),
    onPress: () => navigation.popTo('Group', { groupId }),
  };
  return (
    <Screen header={<Header title={title} />}>
      <Loaded query={query}>
        {() => <Empty icon={Lock} title={t('dashboard.organizersOnly')} action={view} />}
      </Loaded>
    </Screen>
  );
}
