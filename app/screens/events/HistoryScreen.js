import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { asYourTime, titleWithDay, withParty } from '../../components/events/describe';
import { placeInTurns, reasonsForTurn } from '../../components/events/describeTurn';
import { Empty, Header, PagedList, Screen, Text } from '../../components/ui';
import { useHistory } from '../../hooks/events/useHistory';
import { useNow } from '../../hooks/useNow';
import { layout, space } from '../../styles/theme';
import { formatDate, formatDay } from '../../utils/dates';

function HistoryLine({ event, line, now }) {
  const { t } = useTranslation('events');
  const { action, amount, reason, at, actorId, actorName, userId, turn } = line;
  const name = withParty(line.displayName, action === 'plus_ones' ? 0 : amount);
  const key = action === 'capacity' && amount === null ? 'unlimited' : action;
  // Seconds show who came first in a rush.
  const time = `${formatDay(at, undefined, now)}, ${formatDate(at, undefined, { timeStyle: 'medium' })}`;
  const details = [
    event ? asYourTime(event, time) : time,
    actorId && actorId !== userId && t('history.by', { name: actorName }),
    reason &&
      t(
        [
          `history.${action === 'removed' ? 'removal' : 'promotion'}.${reason}`,
          `playing:history.reason.${reason}`,
        ],
        {
          defaultValue: '',
        },
      ),
  ];
  return (
    <View style={styles.line}>
      <Text variant="label">
        {t([`history.action.${key}`, `playing:history.${key}`], { name, count: amount ?? 0 })}
      </Text>
      {turn && event ? (
        <Text variant="detail">
          {t('playing:history.turn', {
            place: placeInTurns(turn),
            reasons: reasonsForTurn(turn, event, event.isOrganizer ? 'they' : 'you'),
          })}
        </Text>
      ) : null}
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
