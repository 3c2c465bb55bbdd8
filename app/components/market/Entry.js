import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme';
import { Avatar, Note, HiddenWhenNarrow, Tag, Text, useIsNarrow } from '../ui';

/** A person in an organizer's list of registrations, bookings or payments, with actions beneath. */
export function Entry({ person, lines, amount, tag, children }) {
  const cramped = useIsNarrow();
  return (
    <View style={styles.entry}>
      <HiddenWhenNarrow>
        <Avatar person={person} />
      </HiddenWhenNarrow>
      <View style={styles.text}>
        <View style={[layout.between, cramped && layout.wrap]}>
          <Text variant="strong" style={layout.shrink}>
            {person.displayName}
          </Text>
          {amount ? <Text variant="strong">{amount}</Text> : null}
        </View>
        {lines.filter(Boolean).map((line) => (
          <Note key={line}>{line}</Note>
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
  entry: { ...layout.listRow, flexDirection: 'row', gap: space.sm, paddingVertical: space.md },
  text: { flex: 1, gap: space.xxs },
  actions: { ...layout.wrap, marginTop: space.xxs },
  tag: { flexGrow: 1, maxWidth: '100%' },
});
