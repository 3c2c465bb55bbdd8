import { isOwner } from '@activity-group-events/core/access.js';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useConnectPayout } from '../../hooks/market/useGroupPayments';
import { useConfig } from '../../hooks/useConfig';
import { Band, toast } from '../ui';

/** Says why the group cannot sell yet, and lets its owner mend that without leaving the screen. */
export function PayoutPrompt({ group, form, quiet }) {
  const { t } = useTranslation('market');
  const { selling } = useConfig();
  const connect = useConnectPayout(group.id, ({ connected }) => {
    if (!connected) return;
    toast(t('payout.connected'));
    // Clears the refusal that an earlier try left on the form.
    form?.setMany({});
  });
  const band = (text, action) => (
    <Band quiet={quiet} icon={Wallet} text={t(`payout.${text}`)} action={action} />
  );

  if (selling === false) return band('sellingOff');
  if (!selling || group.payoutAccountId) return null;
  if (!isOwner(group.myMembership)) return band('askOwner');
  // A tap of its own opens the processor's page, since a browser blocks one that opens later.
  const onboardingUrl = connect.data?.onboardingUrl;
  if (onboardingUrl) {
    return band('finish', {
      label: t('payout.continue'),
      onPress: () => Linking.openURL(onboardingUrl),
    });
  }
  return band('needed', {
    online: true,
    disabled: connect.isPending,
    label: t('payout.connect'),
    onPress: () => connect.mutate(),
  });
}
