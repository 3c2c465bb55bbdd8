import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../hooks/account/useProfile';
import { useLosses } from '../../hooks/following/useLosses';
import { Button, Card, confirm, LinkRow, Note, Sheet, toast } from '../ui';

export function DeleteAccount() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const deletion = useDeleteAccount(() => toast(t('delete.done')));
  const losses = useLosses('account_deleted');
  const owned = deletion.error?.groups;

  async function ask() {
    const question = { ...t('delete.question', { returnObjects: true }), danger: true };
    const body = [question.body, ...(await losses())].join('\n\n');
    if (await confirm({ ...question, body })) deletion.mutate();
  }

  function manage(groupId) {
    deletion.reset();
    navigation.navigate('Dashboard', { groupId });
  }

  return (
    <>
      <Button
        online
        kind="danger"
        icon={Trash}
        label={t('delete.label')}
        busy={deletion.isPending}
        onPress={ask}
      />
      <Sheet open={Boolean(owned)} title={t('delete.ownerTitle')} onClose={deletion.reset}>
        <Note>{t('delete.ownerBody')}</Note>
        <Card flush>
          {owned?.map(({ id, name }) => (
            <LinkRow key={id} icon={Users} label={name} onPress={() => manage(id)} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
