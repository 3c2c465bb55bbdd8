import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../services/haptics';
import { goTo } from '../../services/navigation';
import { askForNotifications } from '../../services/notifications/display';
import { formatDate } from '../../utils/dates';
import { money } from '../../utils/money';
import { paidForDate } from '../market/describe';
import { Button, Header, Screen, Success } from '../ui';

export function Confirmation({ payment }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { id, itemType, title, groupName, totalCents, currency, periodEndsAt } = payment;
  const lines = [
    `${title} · ${groupName}`,
    paidForDate(payment),
    periodEndsAt && t('receipt.runsUntil', { date: formatDate(periodEndsAt) }),
    totalCents > 0 && t('confirmation.paid', { amount: money(totalCents, currency) }),
  ];

  useEffect(() => {
    haptics.success();
    askForNotifications();
  }, []);

  const footer = (
    <>
      <Button label={t('confirmation.activities')} onPress={() => goTo('/activities')} />
      {totalCents > 0 && (
        <Button
          kind="ghost"
          label={t('confirmation.receipt')}
          onPress={() => navigation.replace('Receipt', { paymentId: id })}
        />
      )}
    </>
  );
  return (
    <Screen header={<Header close />} footer={footer}>
      <Success title={t(`confirmation.${itemType}`)} body={lines.filter(Boolean).join('\n')} />
    </Screen>
  );
}
