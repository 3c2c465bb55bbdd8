import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useMatchedGroups } from '../../hooks/discovery/useNearby';
import { useMe } from '../../hooks/useSession';
import { goTo } from '../../services/navigation';
import { layout } from '../../styles/theme';
import { GroupRow } from '../groups/GroupRow';
import { Button, Empty, ListHeading } from '../ui';

/** Following, for someone who is in no group yet. */
export function SuggestedGroups() {
  const { t } = useTranslation('following');
  const navigation = useNavigation();
  const { homeLat: lat, homeLng: lng, radiusKm } = useMe() ?? {};
  const matched = useMatchedGroups({ lat, lng, radiusKm }, lat != null).data?.items ?? [];

  return (
    <ScrollView contentContainerStyle={matched.length === 0 && layout.grow}>
      <Empty
        icon={Users}
        title={t('suggestions.title')}
        body={t('suggestions.body')}
        action={{ icon: Compass, label: t('feed.findGroups'), onPress: () => goTo('/discover') }}
      >
        {matched.length === 0 && (
          <Button
            kind="ghost"
            label={t('suggestions.start')}
            onPress={() => navigation.navigate('CreateGroup')}
          />
        )}
      </Empty>
      {matched.length > 0 && <ListHeading>{t('suggestions.matched')}</ListHeading>}
      {matched.map((group) => (
        <GroupRow key={group.id} group={group} />
      ))}
    </ScrollView>
  );
}
