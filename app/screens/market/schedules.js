import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { ITEM_ICONS } from '../../components/market/describe';
import { Divider, Empty, Header, LinkRow, PagedList, Screen, Tabs } from '../../components/ui';
import { useGroupSlots } from '../../hooks/market/useExperiences';
import { useGroupListings } from '../../hooks/market/useListings';
import { useNow } from '../../hooks/useNow';
import { formatWhen } from '../../utils/dates';

const PERIODS = ['upcoming', 'past'];

function Schedule({ group, navigation, kind, icon, useItems, countOf, peopleOf }) {
  const { t } = useTranslation('market');
  const now = useNow();
  const [when, setWhen] = useState(PERIODS[0]);
  const query = useItems(group.id, { when });
  const tabs = PERIODS.map((value) => ({ value, label: t(`schedule.${value}`) }));
  const header = <Header title={t(`schedule.${kind}.title`)} subtitle={group.name} />;
  return (
    <Screen scroll={false} header={header}>
      <Tabs tabs={tabs} value={when} onChange={setWhen} />
      <PagedList
        key={when}
        query={query}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <LinkRow
            icon={icon}
            label={item.title}
            hint={`${formatWhen(item, now)}\n${t(`schedule.${kind}.taken`, { count: countOf(item) })}`}
            onPress={() => navigation.navigate(...peopleOf(item))}
          />
        )}
        empty={<Empty icon={icon} {...t(`schedule.${kind}.${when}`, { returnObjects: true })} />}
      />
    </Screen>
  );
}

/** A screen of a group's listings or lessons, to come and past, each of which opens its people. */
const scheduleScreen = (schedule) =>
  function ScheduleScreen({ route, navigation }) {
    const { t } = useTranslation('market');
    return (
      <OrganizerGate groupId={route.params.groupId} title={t(`schedule.${schedule.kind}.title`)}>
        {(group) => <Schedule group={group} navigation={navigation} {...schedule} />}
      </OrganizerGate>
    );
  };

export const GroupListingsScreen = scheduleScreen({
  kind: 'listings',
  icon: ITEM_ICONS.listing,
  useItems: useGroupListings,
  countOf: (listing) => listing.takenCount,
  peopleOf: ({ id }) => ['Registrations', { listingId: id }],
});

export const GroupSlotsScreen = scheduleScreen({
  kind: 'slots',
  icon: ITEM_ICONS.experience,
  useItems: useGroupSlots,
  countOf: (slot) => slot.bookedCount,
  peopleOf: ({ id, experienceId }) => ['Bookings', { experienceId, slotId: id }],
});
