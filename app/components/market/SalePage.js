import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../hooks/groups/useGroup';
import { VenueSection } from '../events/VenueSection';
import { ItemIntro } from '../items/ItemIntro';
import { ItemAbout, ItemHeader } from '../items/ItemScreen';
import { Screen, Section } from '../ui';
import { priceOf } from './describe';

/** The screen of a listing or an experience. `manage` is drawn last, for its organizers. */
export function SalePage({ name, item, editScreen, intro, footer, manage, onRefresh, children }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { data: group } = useGroup(item.groupId);
  const [activityType] = item.activityTypes;
  const edit = editScreen && {
    label: t(`${name}.edit`),
    onPress: () => navigation.navigate(editScreen, { [`${name}Id`]: item.id }),
  };

  return (
    <Screen
      header={<ItemHeader kind={name} item={item} edit={edit} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <ItemIntro
        item={item}
        cover={{ url: group?.coverUrl, activityType }}
        cost={priceOf(item)}
        {...intro}
      />
      {children}
      <ItemAbout item={item} />
      {item.venueLabel || item.venueLink || item.lat !== null ? (
        <VenueSection item={{ ...item, activityType }} />
      ) : null}
      {manage ? <Section title={t('manage')}>{manage}</Section> : null}
    </Screen>
  );
}
