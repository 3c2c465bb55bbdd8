import { LATE } from '@activity-group-events/core/queue/spots.js';
import { ATTENDANCE_COUNTS } from '@activity-group-events/core/schemas/season.js';
import { HOUR } from '@activity-group-events/core/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, growth, layout, space } from '../../styles/theme';
import { Card, Note, Tap, Text } from '../ui';

const TONES = { played: 'success', noShows: 'danger', lateDrops: 'warning', missedOut: 'accent' };

const useWords = () => useTranslation('season', { keyPrefix: 'attendance' }).t;

function Count({ record, name, ...props }) {
  const count = record[name];
  return (
    <Text center color={count > 0 ? TONES[name] : 'muted'} {...props}>
      {count}
    </Text>
  );
}

/** The columns' names, each of which sorts by it. */
export function AttendanceHead({ sort, onSort }) {
  const t = useWords();
  const column = (name, style) => (
    <Tap
      key={name}
      role="radio"
      aria-checked={name === sort}
      label={t('sortBy', { column: t(`columns.${name}`) })}
      onPress={() => onSort(name)}
      style={[style, styles.column, name === sort && styles.sorted]}
    >
      <Text
        variant="caption"
        center={name !== 'name'}
        color={name === sort ? 'text' : 'muted'}
        maxFontSizeMultiplier={growth.inBars}
      >
        {t(`columns.${name}`)}
      </Text>
    </Tap>
  );
  return (
    <View style={[styles.row, styles.head]}>
      {column('name', styles.name)}
      <View style={styles.counts}>
        {ATTENDANCE_COUNTS.map((name) => column(name, styles.cell))}
      </View>
    </View>
  );
}

export function AttendanceRow({ record }) {
  const t = useWords();
  const counts = ATTENDANCE_COUNTS.map((name) => `${t(`columns.${name}`)} ${record[name]}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[record.displayName, ...counts].join(', ')}
      style={styles.row}
    >
      <Text variant="label" numberOfLines={3} style={styles.name}>
        {record.displayName}
      </Text>
      <View style={styles.counts}>
        {ATTENDANCE_COUNTS.map((name) => (
          <Count key={name} record={record} name={name} variant="strong" style={styles.cell} />
        ))}
      </View>
    </View>
  );
}

/** What each count means, beside one person's own if there is a `record`. */
export function AttendanceMeanings({ record }) {
  const t = useWords();
  return (
    <Card>
      {ATTENDANCE_COUNTS.map((name) => (
        <View key={name} style={layout.between}>
          <View style={layout.fill}>
            <Text variant={record ? 'strong' : 'label'}>{t(`columns.${name}`)}</Text>
            <Note variant="small">{t(`meanings.${name}`, { hours: LATE / HOUR })}</Note>
          </View>
          {record && <Count record={record} name={name} variant="subheading" style={styles.cell} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.listRow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingRight: space.xs,
  },
  head: { alignItems: 'stretch', paddingVertical: 0 },
  cell: { width: 46 },
  // With little room, the counts go beneath the name.
  name: { flexGrow: 1, flexBasis: 100, minWidth: 0 },
  counts: { flexDirection: 'row', marginLeft: 'auto' },
  column: { justifyContent: 'center', borderBottomWidth: 2, borderBottomColor: colors.clear },
  sorted: { borderBottomColor: colors.orchid },
});
