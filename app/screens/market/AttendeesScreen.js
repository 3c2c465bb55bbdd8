import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Entry } from '../../components/market/Entry';
import { Button, Empty, Header, PagedList, Screen } from '../../components/ui';
import { useBookings, useExperience } from '../../hooks/market/useExperiences';
import { useRefund } from '../../hooks/market/useGroupPayments';
import { useListing, useRegistrations } from '../../hooks/market/useListings';
import { useNow } from '../../hooks/useNow';
import { shareItem } from '../../services/share';
import { formatWhen } from '../../utils/dates';

function Attendee({ attendee, timeZone }) {
  const { t } = useTranslation('market');
  const now = useNow();
  const { paymentId, quantity, startsAt } = attendee;
  const name = attendee.displayName || t('deletedAccount');
  const isConfirmed = attendee.status === 'confirmed';
  const remove = useRefund(paymentId, 'remove', {
    values: { name },
    of: name,
  });
  return (
    <Entry
      person={{ ...attendee, displayName: name }}
      lines={[
        startsAt && formatWhen({ ...attendee, timeZone }, now),
        t('spots', { count: quantity }),
      ]}
      tag={{
        label: t(isConfirmed ? 'state.confirmed' : 'state.paying'),
        tone: isConfirmed ? 'success' : 'warning',
      }}
    >
      {isConfirmed && <Button small kind="quiet" {...remove} />}
    </Entry>
  );
}

function Attendees({ kind, item, query }) {
  const { t } = useTranslation('market');
  const share = {
    label: t('common:share'),
    disabled: !item,
    onPress: () => shareItem(kind === 'bookings' ? 'experience' : 'listing', item),
  };
  return (
    <Screen scroll={false} header={<Header title={t(`${kind}.title`)} subtitle={item?.title} />}>
      <PagedList
        query={query}
        renderItem={({ item: attendee }) => (
          <Attendee key={attendee.id} attendee={attendee} timeZone={item?.timeZone} />
        )}
        empty={
          <Empty icon={Users} title={t(`${kind}.empty`)} body={t('shareToFill')} action={share} />
        }
      />
    </Screen>
  );
}

export function RegistrationsScreen({ route }) {
  const { listingId: id } = route.params;
  const [item, query] = [useListing(id).data, useRegistrations(id)];
  return <Attendees kind="registrations" item={item} query={query} />;
}

export function BookingsScreen({ route }) {
  const { experienceId: id, slotId } = route.params;
  const [item, query] = [useExperience(id).data, useBookings(id, slotId)];
  return <Attendees kind="bookings" item={item} query={query} />;
}
