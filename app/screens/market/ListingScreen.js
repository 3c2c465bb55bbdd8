import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { fullness, spotsTaken } from '../../components/events/describe';
import { ItemGate } from '../../components/items/ItemScreen';
import { SpotsCard } from '../../components/items/SpotsCard';
import { StatePill } from '../../components/items/StatePill';
import {
  buyLabel,
  listingState,
  listingWhen,
  registrationAt,
} from '../../components/market/describe';
import { EndButton } from '../../components/market/EndButton';
import { MyReceipts } from '../../components/market/MyReceipts';
import { SalePage } from '../../components/market/SalePage';
import { ClaimActions } from '../../components/market/PurchaseActions';
import { Button, InfoLine } from '../../components/ui';
import {
  useCancelListing,
  useListing,
  useToggleRegistration,
} from '../../hooks/market/useListings';
import { useNow } from '../../hooks/useNow';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { formatWhen } from '../../utils/dates';

function CloseButton({ listing }) {
  return <Button small kind="quiet" {...useToggleRegistration(listing)} />;
}

function ListingPage({ listing, navigation, onRefresh }) {
  const { t } = useTranslation('market');
  const now = useNow();
  const { id, capacity, takenCount, myRegistration, startsAt, registrationDeadline } = listing;
  const state = listingState(listing, now);
  const checkOut = () => navigation.navigate('Checkout', { itemType: 'listing', itemId: id });
  const register = useSignedInAction('register', checkOut);
  const isCancelled = listing.status === 'cancelled';
  const canChange = listing.canManage && !isCancelled && now < Date.parse(startsAt);
  const beforeDeadline = now < Date.parse(registrationDeadline);
  const deadline = { ...listing, utcOffsetMinutes: listing.deadlineUtcOffsetMinutes };
  const registration = registrationAt(listing, now);

  function closing() {
    if (registration === 'full') return 'listing.full';
    if (registration === 'closed') return beforeDeadline ? 'listing.closedEarly' : 'listing.closed';
    const closesAtStart = registrationDeadline === startsAt && !listing.planId;
    return closesAtStart ? 'listing.closesAtStart' : 'listing.closes';
  }

  const footer = state ? (
    <>
      <StatePill {...state} />
      {myRegistration && <ClaimActions claim={myRegistration} />}
    </>
  ) : (
    <Button online label={buyLabel('listing.register', listing)} onPress={() => register()} />
  );
  const manage = canChange && (
    <>
      {beforeDeadline && <CloseButton listing={listing} />}
      <EndButton useEnd={useCancelListing} item={listing} />
    </>
  );

  return (
    <SalePage
      name="listing"
      item={listing}
      editScreen={canChange && 'EditListing'}
      intro={{
        host: { displayName: listing.groupName },
        byline: t(`listing.bylines.${listing.kind}`),
        fact: { icon: CalendarDays, text: listingWhen(listing, now), detail: listing.venueLabel },
      }}
      onRefresh={onRefresh}
      footer={footer}
      manage={manage}
    >
      {!isCancelled && (
        <SpotsCard
          item={listing}
          taken={takenCount}
          tag={registration !== 'closed' && fullness(listing)}
          text={
            capacity === null
              ? t('listing.registered', { count: takenCount })
              : spotsTaken(takenCount, capacity)
          }
        >
          <InfoLine
            icon={Hourglass}
            text={t(closing(), { time: formatWhen(deadline, now, registrationDeadline) })}
          />
          {listing.canManage && (
            <Button
              small
              kind="quiet"
              label={t('registrations.title')}
              onPress={() => navigation.navigate('Registrations', { listingId: id })}
            />
          )}
        </SpotsCard>
      )}
      {!myRegistration && <MyReceipts itemId={id} />}
    </SalePage>
  );
}

export function ListingScreen({ route, navigation }) {
  const query = useListing(route.params.listingId);
  return (
    <ItemGate query={query}>
      {(listing) => (
        <ListingPage listing={listing} navigation={navigation} onRefresh={query.refresh} />
      )}
    </ItemGate>
  );
}
