import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** Fetches a `usePaged` query's next page, while there is one. */
export function OlderButton({ query }) {
  const { t } = useTranslation('community');
  if (!query.hasNextPage) return null;
  return (
    <Button
      online
      small
      kind="ghost"
      label={t('older')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
