import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Entry } from '../../components/market/Entry';
import { Button, Empty, Header, PagedList, Screen } from '../../components/ui';
import { useConfirmed } from '../../hooks/market/useConfirmed';
import { useApi, usePaged } from '../../hooks/useApi';
import { useNow } from '../../hooks/useNow';
import { api } from '../../services/api';
import { shareLink } from '../../services/share';
import { formatWhen } from '../../utils/dates';

function Attendee({ attendee, timeZone }) {
  const { t } = useTranslation('market');
  const now = useNow();
  const { paymentId, quantity, startsAt } = attendee;
  const name = attendee.displayName || t('deletedAccount');
  const isConfirmed = attendee.status === 'confirmed';
  const remove = useConfirmed('remove', () => api.post(`/payments/${paymentId}/refund`), {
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

/** Who has registered for a listing, or booked an experience. */
export function AttendeesScreen({ route }) {
  const { t } = useTranslation('market');
  const { listingId, experienceId } = route.params;
  const [path, kind, link] = listingId
    ? [`/listings/${listingId}`, 'registrations', `/listing/${listingId}`]
    : [`/experiences/${experienceId}`, 'bookings', `/experience/${experienceId}`];
  const { data: item } = useApi(path);
  const query = usePaged(`${path}/${kind}`);

  const share = {
    label: t('common:share'),
    onPress: () => shareLink({ title: item?.title, path: link }),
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
