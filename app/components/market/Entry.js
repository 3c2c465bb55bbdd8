import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme';
import { Avatar, Tag, Text } from '../ui';

/** A person in an organizer's list of registrations, bookings or payments, with actions beneath. */
export function Entry({ person, lines, amount, tag, children }) {
  const name = person.displayName;
  return (
    <View style={styles.entry}>
      <Avatar person={person} />
      <View style={styles.text}>
        <View style={layout.between}>
          <Text variant="strong" style={layout.fill}>
            {name}
          </Text>
          {amount ? <Text variant="strong">{amount}</Text> : null}
        </View>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="detail" color="muted">
            {line}
          </Text>
        ))}
        <View style={styles.actions}>
          <View style={styles.tag}>
            <Tag {...tag} />
          </View>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  text: { flex: 1, gap: space.xxs },
  actions: { ...layout.wrap, marginTop: space.xxs },
  tag: { flexGrow: 1 },
});
