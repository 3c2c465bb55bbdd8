import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMembersToAdd, useRosterList } from '../../hooks/events/useRoster';
import { useDebounced } from '../../hooks/useDebounced';
import { useUnfinished } from '../../hooks/useUnfinished';
import { space } from '../../styles/theme';
import { PersonChoice } from '../organizing/PersonChoice';
import { FormError, LinkRow, Loaded, MoreButton, Note, SearchField } from '../ui';

/** Members who hold a spot or wait for one. From the start, those who wait can be let in. */
function useOnDate(event, hasStarted) {
  const going = useRosterList(event.id, 'going').items;
  const waiting = useRosterList(event.id, 'waiting').items;
  const queued = hasStarted ? [] : waiting.filter(({ status }) => status === 'waitlist');
  return new Set([...going, ...queued].map(({ userId }) => userId));
}

/** A field whose value is a list of `{ userId | guestName, displayName }`. */
export function PeoplePicker({ event, hasStarted, value: chosen, onChange, onUnfinished, error }) {
  const { t } = useTranslation('roster');
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const members = useMembersToAdd(event, useDebounced(name) || undefined);
  const onDate = useOnDate(event, hasStarted);
  const addable = members.items.filter(({ userId }) => !onDate.has(userId));
  const guests = chosen.filter(({ guestName }) => guestName);
  useUnfinished(onUnfinished, name ? t('add.unfinished', { name }) : undefined);

  function choose(person) {
    onChange([...chosen, person]);
    setTyped('');
  }
  const drop = (person) => onChange(chosen.filter((other) => other !== person));

  function renderMember({ userId, displayName, photoUrl }) {
    const person = chosen.find((one) => one.userId === userId);
    return (
      <PersonChoice
        key={userId}
        person={{ userId, displayName, photoUrl }}
        value={Boolean(person)}
        onChange={() => (person ? drop(person) : choose({ userId, displayName }))}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('add.search')}
        placeholder={t('add.searchHint')}
        value={typed}
        onChange={setTyped}
        error={error}
        maxLength={60}
      />
      <View style={styles.fullWidth}>
        {!name &&
          guests.map((guest, index) => (
            <PersonChoice
              key={index}
              value
              person={guest}
              hint={t('guest')}
              onChange={() => drop(guest)}
            />
          ))}
        {addable.map(renderMember)}
        {name ? (
          <LinkRow
            icon={UserPlus}
            label={t('add.guest', { name })}
            right={null}
            onPress={() => choose({ guestName: name, displayName: name })}
          />
        ) : null}
      </View>
      {name ? (
        <FormError message={members.error?.message} />
      ) : (
        addable.length === 0 && (
          <Loaded query={members}>{() => <Note>{t('add.nobody')}</Note>}</Loaded>
        )
      )}
      <MoreButton query={members} />
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
