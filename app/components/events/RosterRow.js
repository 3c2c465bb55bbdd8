import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fetchHandover } from '../../hooks/events/useQueuePreview';
import { useRosterEntry, useTick } from '../../hooks/events/useRoster';
import { layout, space } from '../../styles/theme';
import { Avatar, confirm, IconButton, HiddenWhenNarrow, Text, useIsNarrow } from '../ui';
import { formatDeadlineOf, withParty } from './describe';
import { Tick } from './Tick';

const ROOM_FOR_CONTROLS = 310;
const ROOM_FOR_AVATAR = 360;

function useDetails(event, entry, now) {
  const { t } = useTranslation('events');
  const timed = (key, time) => time && t(key, { time: formatDeadlineOf(event, time, now) });
  return [
    !entry.userId && t('roster.guest'),
    timed('roster.signedUp', entry.createdAt),
    timed('roster.heldUntil', entry.holdExpiresAt),
    entry.status === 'waitlist' && timed('roster.waitsUntil', entry.promoteUntil),
  ]
    .filter(Boolean)
    .join(' · ');
}

function Mark({ field, event, entry }) {
  const { t } = useTranslation('events');
  const tick = useTick(event, entry, field);
  return <Tick caption={t(`roster.${field}`)} name={entry.displayName} {...tick} />;
}

function Controls({ event, entry }) {
  const { t } = useTranslation('events');
  const { displayName: name, status } = entry;
  const { front, remove } = useRosterEntry(event, entry);

  async function askToRemove() {
    const handover = event.waitlistCount > 0 && (await fetchHandover(event, entry.personId));
    const body = [
      entry.userId && t('roster.remove.told'),
      status === 'going' && entry.priceCents > 0 && t('roster.remove.refunded'),
      handover && t(`roster.remove.handover.${handover}`, { defaultValue: '' }),
    ];
    const question = {
      title: t('roster.remove.title', { name }),
      confirmLabel: t('common:remove'),
    };
    if (
      await confirm({
        ...question,
        body: body.filter(Boolean).join(' '),
        icon: UserMinus,
        danger: true,
      })
    )
      remove.mutate();
  }

  return (
    <View style={styles.controls}>
      {status === 'going' && <Mark field="here" event={event} entry={entry} />}
      {status === 'going' && <Mark field="paid" event={event} entry={entry} />}
      {entry.position > 1 && (
        <IconButton
          online
          icon={ArrowUpToLine}
          label={t('roster.front', { name })}
          onPress={() => front.mutate()}
        />
      )}
      <IconButton
        online
        tone="danger"
        icon={UserMinus}
        label={t('roster.remove.action', { name })}
        onPress={askToRemove}
      />
    </View>
  );
}

export function RosterRow({ event, entry, now }) {
  const details = useDetails(event, entry, now);
  const cramped = useIsNarrow(ROOM_FOR_CONTROLS);
  const { position, displayName, plusOnes } = entry;
  return (
    <View style={styles.row}>
      <View style={[layout.row, cramped ? layout.wholeLine : layout.fill]}>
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
          {details ? (
            <Text variant="small" color="muted">
              {details}
            </Text>
          ) : null}
        </View>
      </View>
      {event.isOrganizer && <Controls key={entry.personId} event={event} entry={entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.listRow, ...layout.wrap },
  position: { minWidth: space.xl },
  controls: { ...layout.row, gap: space.xxs, marginLeft: 'auto' },
});
