import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDuesActions } from '../../hooks/season/useDues';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../locales/i18n';
import { colors, layout, size } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { money } from '../../utils/money';
import { Avatar, Button, confirm, HiddenWhenNarrow, Note, Tap, Text, toast } from '../ui';
import { dayOf, titleAndParty } from './OwedDate';

export const remindedOn = (time) =>
  i18n.t('season:dues.reminded', {
    date: formatDate(time, null, { day: 'numeric', month: 'short' }),
  });

function Person({ person, lines }) {
  return (
    <>
      <HiddenWhenNarrow>
        <Avatar person={person} />
      </HiddenWhenNarrow>
      <View style={layout.fill}>
        <Text variant="strong">{person.displayName}</Text>
        {lines.map((line, index) => (
          <Note key={index} variant="small" numberOfLines={2}>
            {line}
          </Note>
        ))}
      </View>
    </>
  );
}

/** A player's balance, or a named guest's one date. */
export function BalanceRow({ balance, currency, onPress }) {
  const { t } = useTranslation('season');
  const now = useNow();
  const { dates, remindedAt } = balance;
  const lines = [
    dates.length === 1 ? dayOf(dates[0], now) : t('dates', { count: dates.length }),
    remindedAt && remindedOn(remindedAt),
  ];
  return (
    <Tap style={styles.row} onPress={onPress}>
      <Person person={balance} lines={lines} />
      <Text variant="strong">{money(balance.owesCents, currency)}</Text>
      <ChevronRight size={size.icon} color={colors.muted} />
    </Tap>
  );
}

/** Someone who paid for a date and did not play. */
export function UnplayedRow({ groupId, entry }) {
  const { t } = useTranslation('season');
  const now = useNow();
  const { clear } = useDuesActions(groupId, entry.personId, () => toast(t('clear.done')));
  const [name, date] = [entry.displayName, dayOf(entry, now)];
  const { label, ...question } = t('clear', { returnObjects: true, name, date });
  const lines = [
    `${date} · ${t(entry.isCalledOff ? 'dues.calledOff' : 'dues.gaveUp')}`,
    titleAndParty(entry),
  ];
  return (
    <View style={styles.row}>
      <Person person={entry} lines={lines} />
      <Button
        small
        online
        kind="quiet"
        label={label}
        aria-label={`${label}: ${name}, ${date}`}
        disabled={clear.isPending}
        onPress={async () => (await confirm(question)) && clear.mutate(entry.eventId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...layout.listRow, ...layout.between } });
