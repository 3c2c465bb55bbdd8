import { useTranslation } from 'react-i18next';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { ItemGate } from '../../components/items/ItemScreen';
import { experienceForm } from '../../components/market/experienceForm';
import { listingForm } from '../../components/market/listingForm';
import { SaleForm } from '../../components/market/SaleForm';
import { useApi } from '../../hooks/useApi';

function GatedForm({ offer, groupId, item }) {
  const { t } = useTranslation('market');
  return (
    <OrganizerGate groupId={groupId} title={t(`${offer.name}.${item ? 'edit' : 'new'}`)}>
      {(group) => <SaleForm offer={offer} group={group} item={item} />}
    </OrganizerGate>
  );
}

const createScreenOf = (offer) =>
  function CreateOfferScreen({ route }) {
    return <GatedForm offer={offer} groupId={route.params.groupId} />;
  };

const editScreenOf = (offer) =>
  function EditOfferScreen({ route }) {
    const { t } = useTranslation('market');
    const query = useApi(`/${offer.name}s/${route.params[`${offer.name}Id`]}`);
    return (
      <ItemGate query={query} title={t(`${offer.name}.edit`)}>
        {(item) => <GatedForm offer={offer} groupId={item.groupId} item={item} />}
      </ItemGate>
    );
  };

export const CreateListingScreen = createScreenOf(listingForm);
export const EditListingScreen = editScreenOf(listingForm);
export const CreateExperienceScreen = createScreenOf(experienceForm);
export const EditExperienceScreen = editScreenOf(experienceForm);
