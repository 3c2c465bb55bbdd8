import { spotsLeft } from '@activity-group-events/core/queue/spots.js';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemGate } from '../../components/items/ItemScreen';
import { OrganizedSeries } from '../../components/organizing/OrganizedEvent';
import { PersonChoice } from '../../components/organizing/PersonChoice';
import {
  Button,
  Empty,
  FormError,
  Header,
  Note,
  PagedList,
  Screen,
  SearchField,
  Text,
  toast,
} from '../../components/ui';
import { useMembers } from '../../hooks/groups/useMembers';
import { useRegulars, useSaveRegulars } from '../../hooks/organizing/useSeries';
import { useDebounced } from '../../hooks/useDebounced';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../services/navigation';
import { space } from '../../styles/theme';

function Tally({ count, capacity }) {
  const { t } = useTranslation('organizing');
  const left = spotsLeft({ capacity }, count);
  const parts = [
    t('regulars.count', { count }),
    left !== null && t('regulars.spots', { count: left }),
  ];
  return (
    <Text variant="label" color={left === 0 ? 'warning' : 'text'} center aria-live="polite">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

// Ticks are saved together, since each one mails somebody and puts them on the open dates.
function RegularsForm({ event, regulars }) {
  const { t } = useTranslation('organizing');
  const [typed, setTyped] = useState('');
  const [ticks, setTicks] = useState({});
  const members = useMembers(event.groupId, { q: useDebounced(typed.trim()) || undefined });
  const isSaved = useRef(false);
  const save = useSaveRegulars(event, { onError: null });

  const stored = new Map(regulars.items.map((regular) => [regular.userId, regular]));
  const changes = Object.entries(ticks).filter(([userId, isOn]) => isOn !== stored.has(userId));
  const count = changes.reduce((sum, [, isOn]) => sum + (isOn ? 1 : -1), stored.size);
  useLeaveGuard(changes.length > 0, () => isSaved.current);

  function finish() {
    isSaved.current = true;
    toast(t('regulars.saved'));
    goBack();
  }

  const footer = (
    <>
      <FormError message={save.error?.message} />
      <Tally count={count} capacity={regulars.data.pages[0].capacity} />
      <Button
        online
        label={t('common:save')}
        busy={save.isPending}
        onPress={() => save.mutate(changes, { onSuccess: finish })}
      />
    </>
  );
  const intro = (
    <View style={styles.intro}>
      <Note variant="small">{t('regulars.about')}</Note>
      <SearchField label={t('regulars.search')} value={typed} onChange={setTyped} maxLength={60} />
    </View>
  );
  const renderItem = ({ item: member, item: { userId } }) => (
    <PersonChoice
      person={member}
      hint={stored.get(userId)?.everyWeek === false && t('regulars.turnedOff')}
      disabled={save.isPending}
      value={ticks[userId] ?? stored.has(userId)}
      onChange={(isOn) => setTicks((others) => ({ ...others, [userId]: isOn }))}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<Header close title={t('regulars.title')} subtitle={event.title} />}
      footer={footer}
    >
      <PagedList
        query={members}
        header={intro}
        renderItem={renderItem}
        empty={<Empty icon={SearchX} title={t('regulars.nobody')} />}
      />
    </Screen>
  );
}

function Regulars({ event, title }) {
  const regulars = useRegulars(event);
  return (
    <ItemGate query={regulars} title={title}>
      {() => <RegularsForm event={event} regulars={regulars} />}
    </ItemGate>
  );
}

export function RegularsScreen({ route }) {
  const { t } = useTranslation('organizing');
  const title = t('regulars.title');
  return (
    <OrganizedSeries eventId={route.params.eventId} title={title}>
      {(event) => <Regulars event={event} title={title} />}
    </OrganizedSeries>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
