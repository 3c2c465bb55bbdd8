import { playersNeeded } from '@activity-group-events/core/queue/minimum.js';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../utils/dates';
import { money } from '../../utils/money';
import { Card, Divider, LinkRow, Section } from '../ui';
import { nameDay } from './describe';

/** Each is a line, and the screen where it is decided. */
function decisionsOf({ short, ending, requestCount, reportCount, refundCount, dues }, now, t) {
  const counted = (count, key, line) => count > 0 && { label: t(key, { count }), ...line };
  return [
    ...short.map((date) => ({
      icon: Users,
      label: t('dashboard.short', { day: nameDay(date, now), count: playersNeeded(date) }),
      hint: t('dashboard.shortHint', { title: date.title }),
      screen: 'Event',
      eventId: date.id,
    })),
    counted(requestCount, 'groups:dashboard.requests', {
      icon: UserPlus,
      screen: 'Members',
      params: { status: 'pending' },
    }),
    counted(reportCount, 'groups:dashboard.openReports', { icon: Flag, screen: 'Reports' }),
    counted(refundCount, 'market:selling.requests', { icon: Undo2, screen: 'Payments' }),
    dues.owesCents > 0 && {
      icon: Banknote,
      label: t('season:dues.line', { amount: money(dues.owesCents, dues.currency) }),
      screen: 'Dues',
    },
    counted(dues.unplayedCount, 'season:dues.unplayedLine', {
      icon: Banknote,
      screen: 'Dues',
      params: { list: 'unplayed' },
    }),
    ...ending.map(({ id, title, startsAt, utcOffsetMinutes }) => ({
      icon: CalendarPlus,
      label: t('dashboard.ending', { title }),
      hint: t('dashboard.endingHint', { day: formatDay(startsAt, utcOffsetMinutes, now) }),
      screen: 'AddWeeks',
      eventId: id,
    })),
  ].filter(Boolean);
}

export function Decisions({ groupId, dashboard, now }) {
  const { t } = useTranslation('organizing');
  const navigation = useNavigation();
  const decisions = decisionsOf(dashboard, now, t);
  if (decisions.length === 0) return null;
  return (
    <Section title={t('dashboard.decisions')}>
      <Card flush>
        {decisions.map(({ screen, params, eventId, ...line }, index) => (
          <Fragment key={line.label + eventId}>
            {index > 0 && <Divider />}
            <LinkRow
              tone="warning"
              onPress={() =>
                navigation.navigate(screen, eventId ? { eventId } : { groupId, ...params })
              }
              {...line}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
