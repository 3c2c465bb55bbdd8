import { isAtPitch, isOn } from '@activity-group-events/core/queue/spots.js';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { useBringIn, useRosterEntry, useTick } from '../../hooks/events/useRoster';
import { Button, IconButton, toast, toastError } from '../ui';
import { describeEntry, statusOf } from './describe';
import { RosterRow } from './RosterRow';
import { Tick } from './Tick';

function Mark({ field, event, entry }) {
  const { t } = useTranslation('roster');
  return <Tick caption={t(field)} name={entry.displayName} {...useTick(event, entry, field)} />;
}

function ToFront({ event, entry }) {
  const { t } = useTranslation('roster');
  const { front } = useRosterEntry(event, entry);
  const label = t('front', { name: entry.displayName });
  return <IconButton online icon={ArrowUpToLine} label={label} onPress={() => front.mutate()} />;
}

function LetIn({ event, entry, onFull }) {
  const { t } = useTranslation('roster');
  const name = entry.displayName;
  const letIn = useBringIn(event, {
    onSuccess: () => toast(t('letIn.done', { name })),
    onError: (error) => (error.code === 'full' ? onFull() : toastError(error)),
  });
  return (
    <Button
      small
      online
      kind="success"
      label={t('letIn.action')}
      aria-label={t('letIn.of', { name })}
      busy={letIn.isPending}
      onPress={() => letIn.mutate({ person: entry })}
    />
  );
}

function Controls({ now, onFull, ...row }) {
  const { event, entry } = row;
  if (statusOf(entry) === 'going') {
    return ['here', 'paid'].map((field) => <Mark key={field} field={field} {...row} />);
  }
  // Someone who paid and then gave up their spot may be owed it back.
  if (entry.paid) return <Mark field="paid" {...row} />;
  if (entry.status !== 'waitlist') return null;
  if (isAtPitch(event, new Date(now).toISOString())) return <LetIn onFull={onFull} {...row} />;
  return entry.position > 1 && now < Date.parse(event.startsAt) && <ToFront {...row} />;
}

/** A person as organizers see them. Remove is behind the name, far from the ticks. */
export function ManagedRow({ event, entry, now, onOpen, onFull }) {
  const { t } = useTranslation('roster');
  const isUnconfirmed = entry.status === 'going' && entry.confirmed === false && !entry.here;
  return (
    <RosterRow
      entry={entry}
      details={describeEntry(event, entry, now)}
      warning={isUnconfirmed && t('unconfirmed')}
      onPress={entry.status && isOn(entry) ? onOpen : undefined}
    >
      <Controls key={entry.personId} event={event} entry={entry} now={now} onFull={onFull} />
    </RosterRow>
  );
}
