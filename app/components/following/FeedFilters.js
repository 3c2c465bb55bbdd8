import { useTranslation } from 'react-i18next';
import { FILTERS } from '../../hooks/following/useFeed';
import { Tabs } from '../ui';

export function FeedFilters({ filter, counts, onChange }) {
  const { t } = useTranslation('following');
  const tabs = Object.keys(FILTERS).map((value) => ({
    value,
    label: t(`feed.filters.${value}`),
    count: counts[value],
  }));
  return <Tabs tabs={tabs} value={filter} onChange={onChange} />;
}
