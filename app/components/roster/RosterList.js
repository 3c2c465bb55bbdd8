import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshRoster } from '../../hooks/events/useRoster';
import { shareItem } from '../../services/share';
import { layout, space } from '../../styles/theme';
import { formatDeadlineOf } from '../events/describe';
import { Empty, PagedList, Text } from '../ui';
import { statusOf } from './describe';

const HEADED = ['pending_payment', 'asked'];

const withHeadings = (entries) =>
  entries.flatMap((entry, index) => {
    const row = { key: entry.personId, entry };
    const status = statusOf(entry);
    const begins = index === 0 || status !== statusOf(entries[index - 1]);
    return begins && HEADED.includes(status) ? [{ key: status }, row] : [row];
  });

export const RosterHeading = ({ children }) => <View style={styles.heading}>{children}</View>;

/** The people of `query`, which is the list named `list`. */
export function RosterList({ event, now, list, query, header, renderEntry }) {
  const { t } = useTranslation('roster');
  const share = { label: t('common:share'), onPress: () => shareItem('event', event) };
  const time = event.rsvpOpensAt && formatDeadlineOf(event, event.rsvpOpensAt, now);
  const renderItem = ({ item: { key, entry } }) =>
    entry ? (
      renderEntry(entry)
    ) : (
      <RosterHeading>
        <Text variant="small" color="muted" role="heading" aria-level={2}>
          {t(`section.${key}`, { time })}
        </Text>
      </RosterHeading>
    );
  return (
    <PagedList
      key={list}
      query={query}
      items={withHeadings(query.items)}
      header={header}
      getItemType={({ entry }) => (entry ? 'entry' : 'heading')}
      renderItem={renderItem}
      onRefresh={() => refreshRoster(event)}
      empty={
        <Empty
          icon={Users}
          {...t(`empty.${list}`, { returnObjects: true })}
          action={list === 'going' && event.status === 'scheduled' && share}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    ...layout.between,
    flexWrap: 'wrap',
    rowGap: 0,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxs,
  },
});
