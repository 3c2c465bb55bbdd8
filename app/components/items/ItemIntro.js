import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tint } from '../../styles/theme';
import { Avatar, Cover, IconDisc, Note, HiddenWhenNarrow, Tag, Tap, Text } from '../ui';

/**
 * The top of an event's, listing's or experience's screen. `fact` is `{ icon, text, detail }`. The
 * summary of a share link (server/features/sharing/pageBody.js) has its title and time in the same place.
 */
export function ItemIntro({ item, cover, cost, host, byline, fact }) {
  const navigation = useNavigation();
  return (
    <>
      <Text variant="title">{item.title}</Text>
      <View style={styles.capsule}>
        <Fact {...fact} />
      </View>
      <Tap
        onPress={() => navigation.navigate('Group', { groupId: item.groupId })}
        style={styles.host}
      >
        <HiddenWhenNarrow>
          <Avatar ring size={44} person={host} />
        </HiddenWhenNarrow>
        <View style={layout.fill}>
          <Text variant="label" color="accent">
            {item.groupName}
          </Text>
          <Text variant="small" color="muted">
            {byline}
          </Text>
        </View>
      </Tap>
      <Cover {...cover} height={120} style={styles.cover}>
        <View style={styles.cost}>
          <Tag label={cost} tone="success" />
        </View>
      </Cover>
    </>
  );
}

export function Fact({ icon, tone, text, detail }) {
  return (
    <View style={layout.between}>
      <HiddenWhenNarrow>
        <IconDisc icon={icon} tone={tone} />
      </HiddenWhenNarrow>
      <View style={layout.fill}>
        <Text variant="strong">{text}</Text>
        <Note>{detail}</Note>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.lg },
  host: { ...layout.row, gap: space.sm },
  capsule: {
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.lg,
    backgroundColor: tint(colors.orchid, 0.1),
  },
  cost: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    borderRadius: space.xs,
    backgroundColor: colors.page,
  },
});
