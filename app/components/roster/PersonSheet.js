import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { fetchHandover } from '../../hooks/events/useQueuePreview';
import { useRosterEntry } from '../../hooks/events/useRoster';
import { formatDeadlineOf, withParty } from '../events/describe';
import { Button, confirm, Note, Sheet } from '../ui';
import { describeEntry } from './describe';

export function PersonSheet({ event, entry, now, onClose }) {
  const { t } = useTranslation('roster');
  const { remove } = useRosterEntry(event, entry);
  const { displayName: name, status, createdAt } = entry;
  const since = t(entry.added ? 'addedAt' : 'signedUp', {
    time: formatDeadlineOf(event, createdAt, now),
  });

  async function askToRemove() {
    const handover = event.waitlistCount > 0 && (await fetchHandover(event, entry.personId));
    const effects = [
      entry.userId && t('remove.told'),
      status === 'going' && entry.priceCents > 0 && t('remove.refunded'),
      handover && t(`remove.handover.${handover}`, { defaultValue: '' }),
    ];
    const agreed = await confirm({
      title: t('remove.title', { name }),
      body: effects.filter(Boolean).join(' '),
      confirmLabel: t('common:remove'),
      icon: UserMinus,
      danger: true,
    });
    if (agreed) remove.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <Sheet open title={withParty(name, entry.plusOnes)} onClose={onClose}>
      <Note>{[since, describeEntry(event, entry, now)].filter(Boolean).join(' · ')}</Note>
      <Button
        online
        kind="danger"
        icon={UserMinus}
        label={t('remove.action')}
        busy={remove.isPending}
        onPress={askToRemove}
      />
    </Sheet>
  );
}
