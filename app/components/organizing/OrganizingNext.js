import { StyleSheet, View } from 'react-native';
import { useMyNextDates } from '../../hooks/organizing/useNextDates';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/theme';
import { NextDateLine } from './NextDate';

/** The dates that I am about to run, whether or not I play. */
export function OrganizingNext() {
  const now = useNow();
  return useMyNextDates().map((date) => (
    <View key={date.id} style={styles.strip}>
      <NextDateLine date={date} now={now} />
    </View>
  ));
}

const styles = StyleSheet.create({
  strip: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.selected,
  },
});
