import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, size, space, tint } from '../../styles/theme';
import { Avatar, Cover, IconDisc, Note, HiddenWhenNarrow, Tag, Tap, Text } from '../ui';

/**
 * The top of an event's, listing's or experience's screen. `fact` and `place` are a `Fact`'s props,
 * and `children` is news that belongs right under them. The summary of a share link
 * (server/features/sharing/pageBody.js) has the same parts in the same places.
 */
export function ItemIntro({
  item,
  struck,
  fact,
  place,
  cost,
  tags = [],
  host,
  byline,
  cover,
  children,
}) {
  const navigation = useNavigation();
  return (
    <>
      <Text variant="title" color={struck ? 'muted' : 'text'} style={struck && styles.struck}>
        {item.title}
      </Text>
      <View style={styles.capsule}>
        <Fact {...fact} />
        {place ? <Place {...place} /> : null}
      </View>
      {children}
      <View style={layout.wrap}>
        {[{ label: cost, tone: 'success' }, ...tags].filter(Boolean).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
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
      {cover ? <ItemCover {...cover} /> : null}
    </>
  );
}

export const ItemCover = (cover) => <Cover {...cover} height={120} style={styles.cover} />;

/** A fact with its icon. `change` says what it was before. */
export function Fact({ icon, tone, text, detail, change, children }) {
  return (
    <View style={layout.between}>
      <HiddenWhenNarrow>
        <IconDisc icon={icon} tone={change ? 'warning' : tone} />
      </HiddenWhenNarrow>
      <View style={layout.fill}>
        <Text variant="strong">{text}</Text>
        <Note>{detail}</Note>
        <Note variant="small" color="warning">
          {change}
        </Note>
      </View>
      {children}
    </View>
  );
}

function Place({ onPress, ...fact }) {
  const { t } = useTranslation('playing');
  const label = [t('where.directions', { place: fact.text }), fact.change]
    .filter(Boolean)
    .join('. ');
  return (
    <Tap label={label} onPress={onPress} style={styles.place}>
      <Fact {...fact}>
        <Navigation size={size.icon} color={colors.accent} />
      </Fact>
    </Tap>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.lg },
  host: { ...layout.row, gap: space.sm },
  struck: { textDecorationLine: 'line-through' },
  place: { justifyContent: 'center' },
  capsule: {
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.lg,
    backgroundColor: tint(colors.orchid, 0.1),
  },
});
