import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddToRoster, useMembersToAdd } from '../../hooks/events/useRoster';
import { useDebounced } from '../../hooks/useDebounced';
import {
  Avatar,
  Card,
  FormError,
  LinkRow,
  Loaded,
  Note,
  SearchField,
  Sheet,
  Stepper,
  toast,
} from '../ui';

/** Adds a member, or whoever is typed as a guest, through the same queue as everyone else. */
export function AddPersonSheet({ event, roster, onClose }) {
  const { t } = useTranslation('events');
  const [typed, setTyped] = useState('');
  const [plusOnes, setPlusOnes] = useState(0);
  const name = typed.trim();
  const q = useDebounced(name) || undefined;
  const members = useMembersToAdd(event, q);
  const absent =
    members.data?.items.filter(({ userId }) => !roster.some((entry) => entry.userId === userId)) ??
    [];
  const add = useAddToRoster(event, ({ status }, person) => {
    const added =
      person.guestName ?? absent.find(({ userId }) => userId === person.userId)?.displayName;
    toast(t(status === 'waitlist' ? 'roster.add.waiting' : 'roster.add.going', { name: added }));
    onClose();
  });
  const choice = (person) => ({
    online: true,
    disabled: add.isPending,
    onPress: () => add.mutate({ ...person, plusOnes }),
  });

  return (
    <Sheet open title={t('roster.add.title')} onClose={onClose}>
      <SearchField
        label={t('roster.add.search')}
        placeholder={t('roster.add.searchHint')}
        value={typed}
        onChange={setTyped}
        maxLength={60}
      />
      {event.maxPlusOnes > 0 && (
        <Stepper
          label={t('plusOnes.label')}
          value={plusOnes}
          max={event.maxPlusOnes}
          onChange={setPlusOnes}
        />
      )}
      {event.priceCents > 0 && <Note>{t('roster.add.unpaid')}</Note>}
      <FormError message={(add.error ?? (name ? members.error : null))?.message} />
      {!name && absent.length === 0 ? (
        <Loaded query={members}>{() => <Note>{t('roster.add.nobody')}</Note>}</Loaded>
      ) : (
        <Card flush>
          {absent.slice(0, 8).map((member) => (
            <LinkRow
              key={member.userId}
              label={member.displayName}
              right={<Avatar person={member} size={32} />}
              {...choice({ userId: member.userId })}
            />
          ))}
          {name ? (
            <LinkRow
              icon={UserPlus}
              label={t('roster.add.guest', { name })}
              {...choice({ guestName: name })}
            />
          ) : null}
        </Card>
      )}
    </Sheet>
  );
}
