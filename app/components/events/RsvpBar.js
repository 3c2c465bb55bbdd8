import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCancelRsvp } from '../../hooks/events/useRsvp';
import { useRequireSignIn } from '../../hooks/useSession';
import { layout, space } from '../../styles/theme';
import { formatCountdown } from '../../utils/dates';
import { StatePill } from '../items/StatePill';
import { Button } from '../ui';
import { myState, rsvpLabel, shutState, windowAt } from './describe';

/** The pinned action, which always says where I stand. */
export function RsvpBar({ event, now, rsvp, plusOnes }) {
  const { t } = useTranslation('events');
  const requireSignIn = useRequireSignIn();
  const leaving = useCancelRsvp(event);
  const state = myState(event, now);
  const window = windowAt(event, now);

  if (!state && window === 'open') {
    const label = rsvp.busy ? t('action.saving') : rsvpLabel(event, plusOnes);
    // A visitor may turn out to have an RSVP already, whose party must not shrink to this default.
    const save = () => rsvp.save(plusOnes > 0 ? { plusOnes } : {});
    return <Button online label={label} busy={rsvp.busy} onPress={() => requireSignIn(save)} />;
  }
  if (!state && window === 'not_open') {
    const countdown = formatCountdown(Date.parse(event.rsvpOpensAt) - now);
    const label = t('action.opensIn', { countdown });
    return <Button disabled kind="warning" label={label} style={styles.countdown} />;
  }
  if (!state) return <StatePill {...shutState(event, now)} />;

  const status = window !== 'started' && event.myRsvp?.status;
  return (
    <>
      <View style={layout.wrap}>
        <StatePill {...state} />
        {status ? (
          <Button
            online
            kind="quiet"
            label={t(`action.leave.${status}`)}
            busy={leaving.busy}
            onPress={leaving.cancel}
            style={styles.leave}
          />
        ) : null}
      </View>
      {status === 'pending_payment' && <Button online label={t('action.pay')} onPress={rsvp.pay} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Not dimmed like other disabled buttons, since it is there to be read.
  countdown: { opacity: 1 },
  leave: { flexGrow: 1, paddingHorizontal: space.md },
});
