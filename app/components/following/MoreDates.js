import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** Beneath the last date shown of a series. */
export function MoreDates({ count, title, onPress }) {
  const { t } = useTranslation('following');
  const dates = t('feed.laterDates', { count });
  return (
    <Button
      small
      kind="ghost"
      icon={Repeat}
      label={dates}
      aria-label={t('feed.laterDatesOf', { dates, title })}
      onPress={onPress}
    />
  );
}
