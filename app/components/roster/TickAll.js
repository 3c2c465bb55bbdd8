import { isLate } from '@activity-group-events/core/queue/spots.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTickSeveral } from '../../hooks/events/useRoster';
import { haptics } from '../../services/haptics';
import { layout } from '../../styles/theme';
import { Button, toast } from '../ui';

function TickAllButton({ field, event, going }) {
  const { t } = useTranslation('roster');
  const tick = useTickSeveral(event);
  const unticked = going.items.filter((entry) => entry.status === 'going' && !entry[field]);
  // Naming them leaves out whoever got in unseen, and lets Undo spare the earlier ticks.
  const personIds =
    going.data.pages.length === 1 && !going.hasNextPage
      ? unticked.map(({ personId }) => personId)
      : undefined;

  function onSuccess({ count }) {
    haptics.success();
    const action = personIds && {
      label: t('all.undo'),
      onPress: () => tick.mutate({ [field]: false, personIds }),
    };
    toast(t('all.ticked', { count, tick: t(field) }), { action });
  }
  return (
    <Button
      online
      kind="success"
      label={t(`all.${field}`)}
      disabled={personIds?.length === 0}
      busy={tick.isPending}
      onPress={() => tick.mutate({ [field]: true, personIds }, { onSuccess })}
      style={layout.grow}
    />
  );
}

/** The ticks that it makes sense to give everyone at once by now. */
export const ticksForAll = (event, now) =>
  [
    isLate(event, new Date(now).toISOString()) && 'here',
    (event.venueFeeCents > 0 || event.priceCents > 0) && 'paid',
  ].filter(Boolean);

export const TickAll = ({ fields, ...props }) => (
  <View style={layout.buttons}>
    {fields.map((field) => (
      <TickAllButton key={field} field={field} {...props} />
    ))}
  </View>
);
