import { MAX_WEEKS } from '@activity-group-events/core/schemas/events.js';
import { WEEK } from '@activity-group-events/core/time.js';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { activityOf } from '../../constants/activities';
import { formatDate } from '../../utils/dates';
import { shiftWallClock, wallClockGap } from '../../utils/wallClock';
import { DateTimeField } from '../fields/DateTimeField';
import { ActivityPicker, Card, ChipGroup, Stepper, TextField, Toggle } from '../ui';
import { suggestOpening } from './formValues';

export const SUGGESTED_WEEKS = 12;

/** The group's own activities, with the whole catalogue a tap away. */
function ActivityField({ form, group }) {
  const { t } = useTranslation('events');
  const [showingAll, setShowingAll] = useState(false);
  const field = { label: t('form.activity'), ...form.field('activityType') };
  if (showingAll) return <ActivityPicker single first={group.activityTypes} {...field} />;
  const options = [...new Set([...group.activityTypes, field.value])]
    .map(activityOf)
    .map(({ id, ...look }) => ({ value: id, ...look }));
  const other = { value: null, label: t('form.otherActivity') };
  const choose = (value) => (value ? field.onChange(value) : setShowingAll(true));
  return <ChipGroup {...field} options={[...options, other]} onChange={choose} />;
}

export function WhatFields({ form, group }) {
  const { t } = useTranslation('events');
  return (
    <>
      <TextField
        label={t('form.title')}
        placeholder={t('form.titleExample')}
        {...form.field('title')}
      />
      <TextField multiline label={t('form.description')} {...form.field('description')} />
      <ActivityField form={form} group={group} />
    </>
  );
}

/** The other times follow the start. `keepsOpening` is for RSVPs that are open, and must not shut. */
export function WhenFields({ form, keepsOpening }) {
  const { t } = useTranslation('events');
  const { startsAt, endsAt, rsvpOpensAt } = form.values;
  function moveStart(moved) {
    const follow = (time) => time && shiftWallClock(time, wallClockGap(startsAt, moved));
    form.setMany({
      startsAt: moved,
      endsAt: follow(endsAt),
      rsvpOpensAt: keepsOpening ? rsvpOpensAt : follow(rsvpOpensAt),
    });
  }
  return (
    <>
      <DateTimeField label={t('form.starts')} {...form.field('startsAt')} onChange={moveStart} />
      <DateTimeField label={t('form.ends')} hint={t('form.venueTime')} {...form.field('endsAt')} />
    </>
  );
}

export function RepeatFields({ form }) {
  const { t } = useTranslation('events');
  const { startsAt, repeatWeeks, rsvpOpensAt, admission } = form.values;
  const suggested = suggestOpening({ startsAt, repeatWeeks: SUGGESTED_WEEKS });
  const day = (time, options) => formatDate(`${time}Z`, 0, options);
  function repeat(on) {
    const opensOnce = rsvpOpensAt === suggested && admission !== 'turns' ? null : rsvpOpensAt;
    form.setMany({
      repeatWeeks: on ? SUGGESTED_WEEKS : null,
      rsvpOpensAt: on ? (rsvpOpensAt ?? suggested) : opensOnce,
    });
  }
  return (
    <>
      <Card flush>
        <Toggle
          icon={Repeat}
          label={t('form.repeat')}
          hint={t('form.repeatHint', { weekday: day(startsAt, { weekday: 'long' }) })}
          value={repeatWeeks !== null}
          onChange={repeat}
        />
      </Card>
      {repeatWeeks !== null && (
        <Stepper
          label={t('form.weeks')}
          hint={t('form.lastDate', {
            date: day(shiftWallClock(startsAt, (repeatWeeks - 1) * WEEK)),
          })}
          min={2}
          max={MAX_WEEKS}
          {...form.field('repeatWeeks')}
        />
      )}
    </>
  );
}

export function ScopeField({ form }) {
  const { t } = useTranslation('events');
  const options = ['this', 'following'].map((value) => ({
    value,
    label: t(`form.scope.${value}`),
  }));
  return <ChipGroup label={t('form.scope.label')} options={options} {...form.field('scope')} />;
}
