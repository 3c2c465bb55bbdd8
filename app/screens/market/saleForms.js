import { useTranslation } from 'react-i18next';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { ItemGate } from '../../components/items/ItemScreen';
import { experienceForm } from '../../components/market/experienceForm';
import { listingForm } from '../../components/market/listingForm';
import { SaleForm } from '../../components/market/SaleForm';

function GatedForm({ kind, groupId, item }) {
  const { t } = useTranslation('market');
  return (
    <OrganizerGate groupId={groupId} title={t(`${kind.name}.${item ? 'edit' : 'new'}`)}>
      {(group) => <SaleForm kind={kind} group={group} item={item} />}
    </OrganizerGate>
  );
}

const createScreenOf = (kind) =>
  function CreateScreen({ route }) {
    return <GatedForm kind={kind} groupId={route.params.groupId} />;
  };

const editScreenOf = (kind) =>
  function EditScreen({ route }) {
    const { t } = useTranslation('market');
    const { name, useItem } = kind;
    const query = useItem(route.params[`${name}Id`]);
    return (
      <ItemGate query={query} title={t(`${name}.edit`)}>
        {(item) => <GatedForm kind={kind} groupId={item.groupId} item={item} />}
      </ItemGate>
    );
  };

export const CreateListingScreen = createScreenOf(listingForm);
export const EditListingScreen = editScreenOf(listingForm);
export const CreateExperienceScreen = createScreenOf(experienceForm);
export const EditExperienceScreen = editScreenOf(experienceForm);
