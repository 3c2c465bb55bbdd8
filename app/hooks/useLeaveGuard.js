import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { i18n } from '../locales/i18n';
import { confirm } from '../stores/overlays';
import { useReloadGuard } from './useReloadGuard';

export const confirmDiscard = () =>
  confirm({ ...i18n.t('discard', { returnObjects: true }), danger: true });

/** Asks before the screen is left while `unsaved`, unless `mayLeave()` says that all is well. */
export function useLeaveGuard(unsaved, mayLeave = () => false) {
  const navigation = useNavigation();
  useReloadGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (mayLeave() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
