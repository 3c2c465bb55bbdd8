import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { fullness, spotsTaken } from '../../components/events/describe';
import { ItemGate } from '../../components/items/ItemScreen';
import { SpotsCard } from '../../components/items/SpotsCard';
import { StatePill } from '../../components/items/StatePill';
import { buyLabel, listingState, takesRegistrations } from '../../components/market/describe';
import { EndButton } from '../../components/market/EndButton';
import { MyReceipts } from '../../components/market/MyReceipts';
import { SalePage } from '../../components/market/SalePage';
import { ClaimActions } from '../../components/market/PurchaseActions';
import { Button, InfoLine } from '../../components/ui';
import { useConfirmed } from '../../hooks/market/useConfirmed';
import { useGoToCheckout, useOnSale } from '../../hooks/market/useOnSale';
import { useNow } from '../../hooks/useNow';
import { api } from '../../services/api';
import { formatWhen } from '../../utils/dates';

function CloseButton({ listing: { id, status } }) {
  const isOpen = status === 'open';
  const change = useConfirmed(
    isOpen ? 'close' : 'reopen',
    () => api.patch(`/listings/${id}`, { status: isOpen ? 'closed' : 'open' }),
    { danger: false },
  );
  return <Button small kind="quiet" {...change} />;
}

function ListingPage({ listing, navigation }) {
  const { t } = useTranslation('market');
  const now = useNow();
  const checkOut = useGoToCheckout();
  const { id, capacity, takenCount, myRegistration, startsAt, registrationDeadline } = listing;
  const state = listingState(listing, now);
  const isCancelled = listing.status === 'cancelled';
  const canChange = listing.canManage && !isCancelled && now < Date.parse(startsAt);
  const beforeDeadline = now < Date.parse(registrationDeadline);
  const deadline = { ...listing, utcOffsetMinutes: listing.deadlineUtcOffsetMinutes };

  const isOpen = takesRegistrations(listing, now);

  function closing() {
    if (!isOpen) return beforeDeadline ? 'listing.closedEarly' : 'listing.closed';
    return registrationDeadline === startsAt ? 'listing.closesAtStart' : 'listing.closes';
  }

  const footer = state ? (
    <>
      <StatePill {...state} />
      {myRegistration && <ClaimActions claim={myRegistration} startsAt={startsAt} />}
    </>
  ) : (
    <Button
      online
      label={buyLabel('listing.register', listing)}
      onPress={() => checkOut({ itemType: 'listing', itemId: id })}
    />
  );
  const manage = canChange && (
    <>
      {beforeDeadline && <CloseButton listing={listing} />}
      <EndButton name="listing" item={listing} />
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
        fact: { icon: CalendarDays, text: formatWhen(listing, now), detail: listing.venueLabel },
      }}
      footer={footer}
      manage={manage}
    >
      {!isCancelled && (
        <SpotsCard
          item={listing}
          taken={takenCount}
          tag={isOpen && fullness(listing)}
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
  return (
    <ItemGate query={useOnSale(`/listings/${route.params.listingId}`)}>
      {(listing) => <ListingPage listing={listing} navigation={navigation} />}
    </ItemGate>
  );
}
