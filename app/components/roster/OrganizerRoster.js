import { isAtPitch } from '@activity-group-events/core/queue/spots.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNudge } from '../../hooks/events/useEventWrites';
import { useRosterCounts, useRosterList } from '../../hooks/events/useRoster';
import { formatDeadline, titleWithDay, windowAt } from '../events/describe';
import { useDateActions } from '../organizing/useDateActions';
import { Button, Header, IconButton, Note, Screen, Text } from '../ui';
import { AddPeopleSheet } from './AddPeopleSheet';
import { ListTabs } from './ListTabs';
import { ManagedRow } from './ManagedRow';
import { MoreSheet } from './MoreSheet';
import { PersonSheet } from './PersonSheet';
import { RosterHeading, RosterList } from './RosterList';
import { TickAll, ticksForAll } from './TickAll';
import { WhoseSpotSheet } from './WhoseSpot';

/** The list's one main action, pinned where the thumb is. */
function useFooter({ event, now, list, query }) {
  const { t } = useTranslation('roster');
  const { restore } = useDateActions(event, now);
  const nudge = useNudge(event, now);
  if (event.status === 'cancelled')
    return (
      restore && (
        <Button online label={restore.label} busy={restore.disabled} onPress={restore.onPress} />
      )
    );
  if (query.items.length === 0) return null;
  if (list === 'unanswered' && nudge.againAt) {
    return <Note center>{t('promptAgain', { time: formatDeadline(nudge.againAt, now) })}</Note>;
  }
  if (list === 'unanswered' && nudge.button) {
    return <Button label={t('prompt')} {...nudge.button} />;
  }
  const fields = list === 'going' ? ticksForAll(event, now) : [];
  return fields.length > 0 && <TickAll fields={fields} event={event} going={query} />;
}

function Tally({ event, counts }) {
  const { t } = useTranslation('roster');
  const isCalledOff = event.status === 'cancelled';
  return (
    <RosterHeading>
      <Text variant="small" color="success">
        {t('ticked', counts)}
      </Text>
      <Note variant="small" color={isCalledOff ? 'warning' : 'muted'}>
        {t(isCalledOff ? 'calledOff' : 'tapName')}
      </Note>
    </RosterHeading>
  );
}

export function OrganizerRoster({ event, now }) {
  const { t } = useTranslation('roster');
  // Until the spots are given out, those who have asked are the list.
  const isAsking = windowAt(event, now) === 'not_open' && event.askedCount > event.rsvpCount;
  const [chosen, setChosen] = useState(isAsking ? 'waiting' : 'going');
  // A date that is called off waits for no answers.
  const lists = [
    'going',
    'waiting',
    'declined',
    ...(event.status === 'cancelled' ? [] : ['unanswered']),
  ];
  const list = lists.includes(chosen) ? chosen : 'going';
  const [sheet, setSheet] = useState(null);
  const query = useRosterList(event.id, list);
  const counts = useRosterCounts(event.id);
  const footer = useFooter({ event, now, list, query });
  const opens = (Sheet, entry) => () => setSheet({ Sheet, entry });
  const canAdd =
    isAtPitch(event, new Date(now).toISOString()) ||
    !['started', 'cancelled'].includes(windowAt(event, now));

  const header = (
    <>
      <Header title={t('title')} subtitle={titleWithDay(event, now)}>
        {canAdd && (
          <IconButton
            online
            icon={UserPlus}
            label={t('add.title')}
            onPress={opens(AddPeopleSheet)}
          />
        )}
        <IconButton icon={Ellipsis} label={t('more.title')} onPress={opens(MoreSheet)} />
      </Header>
      <ListTabs lists={lists} counts={counts} value={list} onChange={setChosen} />
    </>
  );
  const renderEntry = (entry) => (
    <ManagedRow
      event={event}
      entry={entry}
      now={now}
      onOpen={opens(PersonSheet, entry)}
      onFull={opens(WhoseSpotSheet, entry)}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <RosterList
        event={event}
        now={now}
        list={list}
        query={query}
        header={
          list === 'going' && counts?.going > 0 ? <Tally event={event} counts={counts} /> : null
        }
        renderEntry={renderEntry}
      />
      {sheet && (
        <sheet.Sheet event={event} entry={sheet.entry} now={now} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
