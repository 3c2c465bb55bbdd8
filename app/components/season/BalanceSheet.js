import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useDuesActions } from '../../hooks/season/useDues';
import { useNow } from '../../hooks/useNow';
import { money } from '../../utils/money';
import { Button, confirm, Note, Sheet, toast } from '../ui';
import { remindedOn } from './DuesRows';
import { dayOf, OwedDate } from './OwedDate';

/** One balance with its dates, to settle, waive or remind. A named guest has no `userId`. */
export function BalanceSheet({ group: { id, currency }, balance, onClose }) {
  const { t } = useTranslation('season');
  const now = useNow();
  const { personId, userId, displayName: name, owesCents, remindedAt, dates } = balance;
  const { settle, remind, waive } = useDuesActions(id, personId, (action) => {
    if (action === 'settle') onClose();
    toast(t(`${action}.done`, { name }));
  });

  const settling = t('settle', { returnObjects: true, name, amount: money(owesCents, currency) });

  async function askToWaive(date) {
    const values = { name, date: dayOf(date, now), amount: money(date.owesCents, currency) };
    if (await confirm(t('waive', { returnObjects: true, ...values }))) waive.mutate(date.eventId);
  }

  const footer = (
    <>
      <Button
        online
        icon={Check}
        label={settling.label}
        busy={settle.isPending}
        onPress={async () => (await confirm(settling)) && settle.mutate(owesCents)}
      />
      {userId && (
        <Button
          online
          kind="quiet"
          icon={Bell}
          label={remindedAt ? remindedOn(remindedAt) : t('remind.label')}
          busy={remind.isPending}
          disabled={remindedAt !== null || remind.isSuccess}
          onPress={remind.mutate}
        />
      )}
    </>
  );
  return (
    <Sheet open title={name} footer={footer} onClose={onClose}>
      {dates.map((date) => (
        <OwedDate key={date.eventId} date={date} currency={currency}>
          <Button
            small
            online
            kind="quiet"
            label={t('waive.label')}
            aria-label={`${t('waive.label')}: ${dayOf(date, now)}`}
            disabled={waive.isPending}
            onPress={() => askToWaive(date)}
          />
        </OwedDate>
      ))}
      <Note variant="small">{remindedAt && t('remind.hint')}</Note>
    </Sheet>
  );
}
