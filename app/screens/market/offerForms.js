import { useTranslation } from 'react-i18next';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { ItemGate } from '../../components/items/ItemScreen';
import { OfferForm } from '../../components/market/OfferForm';
import { useApi } from '../../hooks/useApi';

function GatedForm({ offer, groupId, item }) {
  const { t } = useTranslation('market');
  return (
    <OrganizerGate groupId={groupId} title={t(`${offer.name}.${item ? 'edit' : 'new'}`)}>
      {(group) => <OfferForm offer={offer} group={group} item={item} />}
    </OrganizerGate>
  );
}

export const createScreenOf = (offer) =>
  function CreateOfferScreen({ route }) {
    return <GatedForm offer={offer} groupId={route.params.groupId} />;
  };

export const editScreenOf = (offer) =>
  function EditOfferScreen({ route }) {
    return (
      <ItemGate query={useApi(`/${offer.name}s/${route.params[`${offer.name}Id`]}`)}>
        {(item) => <GatedForm offer={offer} groupId={item.groupId} item={item} />}
      </ItemGate>
    );
  };
