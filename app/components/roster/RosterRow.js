import { StyleSheet, View } from 'react-native';
import { layout, size, space } from '../../styles/theme';
import { withParty } from '../events/describe';
import { Avatar, HiddenWhenNarrow, Note, Tap, Text, useIsNarrow } from '../ui';

const ROOM_FOR_AVATAR = 360;

/** A person on one of a roster's lists. Its children are controls, at the thumb's side. */
export function RosterRow({ entry, details, warning, onPress, children }) {
  const cramped = useIsNarrow();
  const { position, displayName, plusOnes } = entry;
  const Person = onPress ? Tap : View;
  return (
    <View style={styles.row}>
      <Person onPress={onPress} style={[styles.person, cramped ? layout.wholeLine : layout.fill]}>
        {position ? (
          <Text variant="strong" color="warning" center style={styles.position}>
            {position}
          </Text>
        ) : null}
        <HiddenWhenNarrow needs={ROOM_FOR_AVATAR}>
          <Avatar person={entry} size={32} />
        </HiddenWhenNarrow>
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={3}>
            {withParty(displayName, plusOnes)}
          </Text>
          <Note variant="small" color="warning">
            {warning}
          </Note>
          <Note variant="small">{details}</Note>
        </View>
      </Person>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.listRow, ...layout.wrap, paddingVertical: space.xxs },
  person: { ...layout.row, minHeight: size.target },
  position: { minWidth: space.xl },
  controls: { ...layout.row, marginLeft: 'auto' },
});
