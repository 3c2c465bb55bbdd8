import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { Empty, Header, Screen } from '../components/ui';
import { goHome } from '../services/navigation';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const action = { label: t('notFound.home'), onPress: goHome };
  return (
    <Screen header={<Header />}>
      <Empty
        icon={Signpost}
        title={t('notFound.title')}
        body={t('notFound.body')}
        action={action}
      />
    </Screen>
  );
}
