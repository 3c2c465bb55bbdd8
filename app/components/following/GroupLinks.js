import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme';
import { Tap, Text, UnreadMark } from '../ui';

/** The ways into the group that Following is narrowed to. */
export function GroupLinks({ group: { id, name, unread } }) {
  const { t } = useTranslation('following');
  const navigation = useNavigation();
  const screens = { Chat: unread?.chat, Board: unread?.board, Group: false };
  return (
    <View style={styles.panel}>
      <Text variant="strong">{name}</Text>
      <View style={layout.wrap}>
        {Object.entries(screens).map(([screen, isUnread]) => (
          <Tap
            key={screen}
            style={styles.link}
            onPress={() => navigation.navigate(screen, { groupId: id })}
          >
            <Text variant="label">{t(`feed.open.${screen}`)}</Text>
            {isUnread && <UnreadMark />}
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md + 2,
    backgroundColor: colors.card,
  },
  link: {
    ...layout.row,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
});
