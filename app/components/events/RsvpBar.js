import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecline } from '../../hooks/events/useRsvp';
import { useRowsMoving } from '../../hooks/useRowsMoving';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { space } from '../../styles/theme';
import { formatCountdown } from '../../utils/dates';
import { StatePill } from '../items/StatePill';
import { Button, Text, useIsNarrow } from '../ui';
import { answerLabel, choicesOf } from './choices';
import { myState, shutState, windowAt } from './describe';
import { OutsideAudience } from './OutsideAudience';

function Waiting({ event, now }) {
  const { t } = useTranslation('events');
  if (windowAt(event, now) !== 'not_open') return <StatePill {...shutState(event, now)} />;
  const countdown = formatCountdown(Date.parse(event.rsvpOpensAt) - now);
  return <StatePill role="timer" tone="warning" label={t('action.opensIn', { countdown })} />;
}

/**
 * The pinned answers, which always say where I stand. Yes is at the left and no at the right, and my
 * state takes the place of the one that I gave, so that a double tap does nothing more.
 */
export function RsvpBar({ event, now, rsvp, plusOnes }) {
  const { t } = useTranslation('events');
  const leaving = useDecline(event);
  const save = useSignedInAction('rsvp', rsvp.save);
  const state = myState(event, now);
  const { yes, no, refusal } = choicesOf(event, event, now, plusOnes);
  // One button across the whole bar gives way to two, and a second tap on it is meant for neither.
  const isShifting = useRowsMoving(no ? ['no', 'yes'] : ['yes']);
  const cramped = useIsNarrow();
  if (!state && refusal?.status === 403) return <OutsideAudience event={event} refusal={refusal} />;

  // A visitor may turn out to have an RSVP already, whose party must not shrink to this default.
  const party = plusOnes > 0 && yes !== 'ask' ? { plusOnes } : {};
  const isSending = rsvp.busy && !event.myRsvp;
  const pill = state ? <StatePill {...state} /> : <Waiting event={event} now={now} />;
  const yesButton = yes && (
    <Button
      online
      label={isSending ? t('action.saving') : answerLabel(yes, event, plusOnes)}
      busy={rsvp.busy}
      onPress={{ pay: rsvp.pay, confirm: rsvp.confirm }[yes] ?? (() => save(party))}
      style={styles.button}
    />
  );
  const noButton = no && (
    <Button
      online
      kind="quiet"
      label={answerLabel(no, event)}
      busy={leaving.busy}
      onPress={leaving.decline}
      style={styles.button}
    />
  );
  const right = noButton || (yes && state && pill);

  return (
    <>
      {yes && no && state ? (
        <Text role="status" variant="strong" color={state.tone} center>
          {yes === 'confirm' ? t('playing:state.areYouComing') : state.label}
        </Text>
      ) : null}
      <View style={[styles.answers, !cramped && styles.sideBySide, isShifting && styles.shifting]}>
        <View style={!cramped && styles.left}>{yesButton || pill}</View>
        {right ? <View style={!cramped && styles.right}>{right}</View> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { gap: space.xs },
  sideBySide: { flexDirection: 'row' },
  shifting: { pointerEvents: 'none' },
  left: { flex: 3 },
  right: { flex: 2 },
  button: { flexGrow: 1, paddingHorizontal: space.xs },
});
