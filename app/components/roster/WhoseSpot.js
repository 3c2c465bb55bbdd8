import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { useBringIn, useRosterList } from '../../hooks/events/useRoster';
import { withParty } from '../events/describe';
import { Card, confirm, FormError, LinkRow, MoreButton, Note, Sheet, toast } from '../ui';

/** Lets `person` into a full game, in place of someone who has not turned up. */
export function WhoseSpot({ event, person, onDone }) {
  const { t } = useTranslation('roster');
  const going = useRosterList(event.id, 'going');
  const absentees = going.items.filter(({ status, here }) => status === 'going' && !here);
  const name = person.displayName;
  const letIn = useBringIn(event, {
    onError: null,
    onSuccess() {
      toast(t('letIn.done', { name }));
      onDone();
    },
  });

  async function ask({ personId, userId, displayName: absent }) {
    const agreed = await confirm({
      title: t('letIn.title', { name, absent }),
      body: [t('letIn.noShow', { absent }), userId && t('remove.told')].filter(Boolean).join(' '),
      confirmLabel: t('letIn.confirm'),
      icon: ArrowLeftRight,
    });
    if (agreed) letIn.mutate({ person, inPlaceOf: personId });
  }

  if (absentees.length === 0 && !going.hasNextPage) return <Note>{t('letIn.allHere')}</Note>;
  return (
    <>
      <Note>{t('letIn.choose')}</Note>
      <FormError message={letIn.error?.message} />
      <Card flush>
        {absentees.map((entry) => (
          <LinkRow
            key={entry.personId}
            online
            disabled={letIn.isPending}
            label={withParty(entry.displayName, entry.plusOnes)}
            onPress={() => ask(entry)}
          />
        ))}
      </Card>
      <MoreButton query={going} />
    </>
  );
}

export function WhoseSpotSheet({ event, entry, onClose }) {
  const { t } = useTranslation('roster');
  return (
    <Sheet open title={t('letIn.whose', { name: entry.displayName })} onClose={onClose}>
      <WhoseSpot event={event} person={entry} onDone={onClose} />
    </Sheet>
  );
}
