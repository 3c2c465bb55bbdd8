import { isMember } from '@activity-group-events/core/access.js';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../styles/theme';
import { townOf } from '../../utils/places';
import { placeLine } from '../items/placeLine';
import { ListRow, Picture, Tile } from '../ui';
import { activitySummary, membershipTag } from './describe';

const GroupTile = ({ group }) =>
  group.coverUrl ? (
    <Picture url={group.coverUrl} style={styles.photo} />
  ) : (
    <Tile activityType={group.activityTypes[0]} />
  );

export function GroupRow({ group }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { city, distanceKm, myMembership } = group;

  return (
    <ListRow
      overline={activitySummary(group)}
      title={group.name}
      lines={[
        placeLine(townOf(city), distanceKm),
        { icon: Users, text: t('members', { count: group.memberCount }) },
      ]}
      tag={myMembership && membershipTag(myMembership)}
      tile={<GroupTile group={group} />}
      mine={isMember(myMembership)}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: 60, height: 60, borderRadius: radius.sm } });
