import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme';
import { formatWhen } from '../../utils/dates';
import { fullness } from '../events/describe';
import { Button, IconButton, Note, Section, Tag, Tap, Text } from '../ui';
import { slotState } from './describe';
import { SlotSheet } from './SlotSheet';

const AT_FIRST = 6;

/** An experience's slots, of which one can be chosen. Its organizers add and edit them here. */
export function SlotList({ experience, chosen, onChoose, now }) {
  const { t } = useTranslation('market');
  const [editing, setEditing] = useState(null);
  const [isExpanded, setExpanded] = useState(false);
  const { slots, timeZone, canManage } = experience;
  const shown = slots.filter(
    (slot, index) => isExpanded || index < AT_FIRST || slot.myBooking || slot === chosen,
  );
  const add = canManage && { online: true, label: t('slots.add'), onPress: () => setEditing({}) };

  function row(slot) {
    const when = formatWhen({ ...slot, timeZone }, now);
    return (
      <View key={slot.id} style={layout.row}>
        <Tap
          role="radio"
          aria-checked={slot === chosen}
          onPress={() => onChoose(slot.id)}
          style={[styles.slot, slot === chosen && styles.chosen]}
        >
          <Text variant="label" style={layout.shrink}>
            {when}
          </Text>
          <Tag {...(slotState(slot, now) ?? fullness(slot))} />
        </Tap>
        {canManage && (
          <IconButton
            online
            icon={Pencil}
            label={`${t('slots.edit')}: ${when}`}
            onPress={() => setEditing({ slot })}
          />
        )}
      </View>
    );
  }

  return (
    <Section title={t('slots.title')} action={add}>
      {slots.length === 0 ? (
        <Note>{t(canManage ? 'slots.noneOrganizer' : 'slots.none')}</Note>
      ) : (
        <View role="radiogroup" aria-label={t('slots.title')} style={layout.stack}>
          {shown.map(row)}
        </View>
      )}
      {shown.length < slots.length && (
        <Button small kind="quiet" label={t('common:showMore')} onPress={() => setExpanded(true)} />
      )}
      {editing && (
        <SlotSheet experience={experience} {...editing} onClose={() => setEditing(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  slot: {
    ...layout.between,
    flex: 1,
    flexWrap: 'wrap',
    rowGap: space.xxs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.magenta, backgroundColor: colors.selected },
});
