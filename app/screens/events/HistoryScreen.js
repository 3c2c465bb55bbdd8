import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { asYourTime, titleWithDay, withParty } from '../../components/events/describe';
import { Empty, Header, PagedList, Screen, Text } from '../../components/ui';
import { useHistory } from '../../hooks/events/useHistory';
import { useNow } from '../../hooks/useNow';
import { layout, space } from '../../styles/theme';
import { formatDate, formatDay } from '../../utils/dates';

function HistoryLine({ event, line, now }) {
  const { t } = useTranslation('events');
  const { action, amount, reason, at, actorId, actorName, userId } = line;
  const name = withParty(line.displayName, action === 'plus_ones' ? 0 : amount);
  const key = action === 'capacity' && amount === null ? 'unlimited' : action;
  // Seconds show who came first in a rush.
  const time = `${formatDay(at, undefined, now)}, ${formatDate(at, undefined, { timeStyle: 'medium' })}`;
  const details = [
    event ? asYourTime(event, time) : time,
    actorId && actorId !== userId && t('history.by', { name: actorName }),
    reason &&
      t(`history.${action === 'removed' ? 'removal' : 'promotion'}.${reason}`, {
        defaultValue: '',
      }),
  ];
  return (
    <View style={styles.line}>
      <Text variant="label">{t(`history.action.${key}`, { name, count: amount ?? 0 })}</Text>
      <Text variant="small" color="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function HistoryScreen({ route }) {
  const { t } = useTranslation('events');
  const { event, history } = useHistory(route.params.eventId);
  const now = useNow();
  const header = (
    <Header
      title={t(event?.isOrganizer ? 'history.title' : 'history.mine')}
      subtitle={event && titleWithDay(event, now)}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={history}
        renderItem={({ item }) => <HistoryLine event={event} line={item} now={now} />}
        empty={<Empty icon={ScrollText} title={t('history.empty')} body={t('history.emptyBody')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.listRow, gap: space.xxs },
});
