import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays';

/** Asks before the screen is left while `unsaved`, unless `mayLeave()` says that all is well. */
export function useLeaveGuard(unsaved, mayLeave = () => false) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(unsaved, async ({ data }) => {
    const question = { ...t('discard', { returnObjects: true }), danger: true };
    if (mayLeave() || (await confirm(question))) navigation.dispatch(data.action);
  });
}
