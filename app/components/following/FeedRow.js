import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../events/EventRow';
import { ListingRow } from '../market/ListingRow';
import { MoreDates } from './MoreDates';

export function FeedRow({ item }) {
  const { t } = useTranslation('following');
  const navigation = useNavigation();
  const { groupId, seriesId, title, laterDates } = item;
  const tags = item.isNew ? [{ label: t('feed.new'), tone: 'warning' }] : [];
  if (item.itemType === 'listing') return <ListingRow brief listing={item} tags={tags} />;

  const moreDates = laterDates > 0 && (
    <MoreDates
      count={laterDates}
      title={title}
      onPress={() => navigation.navigate('EventDates', { groupId, seriesId })}
    />
  );
  return <EventRow brief isMember event={item} tags={tags} extraAction={moreDates} />;
}
