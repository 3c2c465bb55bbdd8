import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemGate } from '../../components/items/ItemScreen';
import { StatePill } from '../../components/items/StatePill';
import { buyLabel, formatAndLength, ITEM_ICONS, slotState } from '../../components/market/describe';
import { EndButton } from '../../components/market/EndButton';
import { SalePage } from '../../components/market/SalePage';
import { ClaimActions } from '../../components/market/PurchaseActions';
import { SlotList } from '../../components/market/SlotList';
import { Button } from '../../components/ui';
import { useEndExperience, useExperience } from '../../hooks/market/useExperiences';
import { useGoToCheckout } from '../../hooks/market/useOnSale';
import { useNow } from '../../hooks/useNow';

function BookingBar({ experience, slot, now }) {
  const { t } = useTranslation('market');
  const checkOut = useGoToCheckout();
  if (!slot) {
    const label = t(experience.endedAt ? 'experience.ended' : 'experience.noFreeSlot');
    return <StatePill label={label} tone="muted" />;
  }
  const state = slotState(slot, now);
  if (!state) {
    return (
      <Button
        online
        label={buyLabel('experience.book', experience)}
        onPress={() => checkOut({ itemType: 'experience', itemId: slot.id })}
      />
    );
  }
  return (
    <>
      <StatePill {...state} />
      {slot.myBooking && <ClaimActions claim={slot.myBooking} />}
    </>
  );
}

function ExperiencePage({ experience, navigation, onRefresh }) {
  const { t } = useTranslation('market');
  const now = useNow();
  const [chosenId, choose] = useState(null);
  const { id, slots, endedAt, hostName, format } = experience;
  const chosen =
    slots.find((slot) => slot.id === chosenId) ??
    slots.find((slot) => slot.myBooking) ??
    slots.find((slot) => slot.spotsLeft > 0);
  const canChange = experience.canManage && !endedAt;

  return (
    <SalePage
      name="experience"
      item={experience}
      editScreen={canChange && 'EditExperience'}
      intro={{
        host: { displayName: hostName, photoUrl: experience.hostPhotoUrl },
        byline: t('events:hostedBy', { name: hostName }),
        fact: {
          icon: ITEM_ICONS.experience,
          text: formatAndLength(experience),
          detail: t(`experience.formatHints.${format}`),
        },
      }}
      onRefresh={onRefresh}
      footer={<BookingBar experience={experience} slot={chosen} now={now} />}
      manage={canChange && <EndButton useEnd={useEndExperience} item={experience} />}
    >
      {!endedAt && <SlotList experience={experience} chosen={chosen} onChoose={choose} now={now} />}
      {canChange && (
        <Button
          small
          kind="quiet"
          label={t('bookings.title')}
          onPress={() => navigation.navigate('Bookings', { experienceId: id })}
        />
      )}
    </SalePage>
  );
}

export function ExperienceScreen({ route, navigation }) {
  const query = useExperience(route.params.experienceId);
  return (
    <ItemGate query={query}>
      {(experience) => (
        <ExperiencePage experience={experience} navigation={navigation} onRefresh={query.refresh} />
      )}
    </ItemGate>
  );
}
