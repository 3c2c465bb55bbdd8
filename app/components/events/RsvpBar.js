import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCancelRsvp } from '../../hooks/events/useRsvp';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { layout, space } from '../../styles/theme';
import { formatCountdown } from '../../utils/dates';
import { StatePill } from '../items/StatePill';
import { Button } from '../ui';
import { myState, rsvpLabel, shutState, windowAt } from './describe';

/** The pinned action, which always says where I stand. */
export function RsvpBar({ event, now, rsvp, plusOnes }) {
  const { t } = useTranslation('events');
  const leaving = useCancelRsvp(event);
  const state = myState(event, now);
  const window = windowAt(event, now);
  const save = useSignedInAction('rsvp', rsvp.save);

  if (!state && window === 'open') {
    const label = rsvp.busy ? t('action.saving') : rsvpLabel(event, plusOnes);
    // A visitor may turn out to have an RSVP already, whose party must not shrink to this default.
    const party = plusOnes > 0 ? { plusOnes } : {};
    return <Button online label={label} busy={rsvp.busy} onPress={() => save(party)} />;
  }
  if (!state && window === 'not_open') {
    const countdown = formatCountdown(Date.parse(event.rsvpOpensAt) - now);
    return <StatePill role="timer" tone="warning" label={t('action.opensIn', { countdown })} />;
  }
  if (!state) return <StatePill {...shutState(event, now)} />;

  const status = window !== 'started' && event.myRsvp?.status;
  const leave = status ? (
    <Button
      online
      kind="quiet"
      label={t(`action.leave.${status}`)}
      busy={leaving.busy}
      onPress={leaving.cancel}
      style={styles.action}
    />
  ) : null;
  if (status !== 'pending_payment') {
    return (
      <View style={layout.wrap}>
        <StatePill {...state} />
        {leave}
      </View>
    );
  }
  return (
    <>
      <StatePill {...state} />
      <View style={layout.wrap}>
        {leave}
        <Button online label={t('action.pay')} onPress={rsvp.pay} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.md } });
