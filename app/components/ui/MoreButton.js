import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** Fetches a `usePaged` query's next page, while there is one. */
export function MoreButton({ query, label }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      online
      kind="quiet"
      label={label ?? t('showMore')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
