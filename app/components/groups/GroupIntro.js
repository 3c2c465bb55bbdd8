import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { activityOf } from '../../constants/activities';
import { layout, radius, space } from '../../styles/theme';
import { Cover, InfoLine, Tag, Text } from '../ui';

/** What anyone may know of a group at a glance. */
export function GroupIntro({ group }) {
  const { t } = useTranslation('groups');
  const { coverUrl, activityTypes, visibility } = group;
  return (
    <View style={layout.stack}>
      <Cover url={coverUrl} activityType={activityTypes[0]} height={160} style={styles.cover} />
      <Text variant="title">{group.name}</Text>
      <View style={styles.facts}>
        <View style={styles.city}>
          <InfoLine icon={MapPin} text={group.city} />
        </View>
        <InfoLine icon={Users} text={t('members', { count: group.memberCount })} />
        <InfoLine
          icon={visibility === 'private' ? Lock : Globe}
          text={t(`visibility.${visibility}`)}
        />
      </View>
      <View style={layout.wrap}>
        {activityTypes.map(activityOf).map(({ id, label, icon }) => (
          <Tag key={id} label={label} icon={icon} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.lg },
  city: { maxWidth: '100%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xxs },
});
