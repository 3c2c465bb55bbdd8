import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { confirm, toast } from '../../stores/overlays';
import { useAction, usePaged } from '../useApi';

const WRITINGS = ['/groups', '/posts', '/me/notifications'];

/** `deleteWriting({ targetType, targetId })` asks first. */
export function useDeleteWriting(onDeleted) {
  const { t } = useTranslation('community');
  const action = useAction(
    ({ targetType, targetId }) => api.delete(`/${targetType}s/${targetId}`),
    {
      refreshes: WRITINGS,
      onSuccess: onDeleted,
    },
  );

  return async (target) => {
    const agreed = await confirm({
      title: t(`delete.title.${target.targetType}`),
      body: t('delete.body'),
      confirmLabel: t('common:delete'),
      icon: Trash,
      danger: true,
    });
    if (agreed) action.mutate(target);
  };
}

const BLOCKING = [...WRITINGS, '/me/blocks'];

/** `block({ id, displayName })` asks first. */
export function useBlock(onBlocked, { organizer }) {
  const { t } = useTranslation('community');
  const action = useAction(({ id }) => api.put(`/me/blocks/${id}`), {
    refreshes: BLOCKING,
    onSuccess({ displayName: name }) {
      toast(t('block.done', { name }));
      onBlocked();
    },
  });

  return async (person) => {
    const agreed = await confirm({
      title: t('block.title', { name: person.displayName }),
      body: t('block.body', { context: organizer ? 'organizer' : undefined }),
      confirmLabel: t('block.confirm'),
      icon: Ban,
      danger: true,
    });
    if (agreed) action.mutate(person);
  };
}

export const useBlocked = () => ({
  blocked: usePaged('/me/blocks'),
  unblock: useAction((userId) => api.delete(`/me/blocks/${userId}`), { refreshes: BLOCKING }),
});
