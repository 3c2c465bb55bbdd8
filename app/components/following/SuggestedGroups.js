import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useApi } from '../../hooks/useApi';
import { useMe } from '../../hooks/useSession';
import { goTo } from '../../services/navigation';
import { space } from '../../styles/theme';
import { GroupRow } from '../groups/GroupRow';
import { Button, Empty, Text } from '../ui';

const MOST_SUGGESTED = 8;

/** Following, for someone who is in no group yet. */
export function SuggestedGroups() {
  const { t } = useTranslation('following');
  const navigation = useNavigation();
  const { homeLat: lat, homeLng: lng, radiusKm } = useMe() ?? {};
  const params = { lat, lng, radiusKm, limit: MOST_SUGGESTED };
  const matched = useApi('/groups/matched', { params, enabled: lat != null }).data?.items ?? [];

  return (
    <ScrollView contentContainerStyle={matched.length === 0 && styles.alone}>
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
      {matched.length > 0 && (
        <Text variant="subheading" role="heading" aria-level={2} style={styles.heading}>
          {t('suggestions.matched')}
        </Text>
      )}
      {matched.map((group) => (
        <GroupRow key={group.id} group={group} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  alone: { flexGrow: 1 },
  heading: { paddingHorizontal: space.md + 2 },
});
