import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDecline, useRsvp } from '../../hooks/events/useRsvp';
import { fetchGroup } from '../../hooks/groups/useGroup';
import { requireSignIn } from '../../services/links';
import { space } from '../../styles/theme';
import { Button, toast } from '../ui';
import { answerLabel } from './choices';
import { myState } from './describe';
import { joinAction } from './JoinSuggestion';

function RowButton({ answer, event, title = event.title, ...props }) {
  const { t } = useTranslation('playing');
  const label = t(`answer.short.${answer}`, { defaultValue: answerLabel(answer, event) });
  return (
    <Button
      small
      online
      label={label}
      aria-label={t('answer.of', { answer: label, title })}
      style={styles.button}
      {...props}
    />
  );
}

export function RowYes({ event, now, ...button }) {
  const { save, confirm, pay, busy } = useRsvp(event, async (myRsvp) => {
    const group = await fetchGroup(event.groupId).catch(() => null);
    const { label, tone } = myState({ ...event, myRsvp }, now);
    toast(`${event.title}: ${label}`, { tone, action: group && joinAction(group) });
  });
  const { answer } = button;
  const act = { pay, confirm }[answer] ?? (() => requireSignIn(() => save({})));
  const kind = answer === 'wait' || event.myAnswer === 'no' ? 'quiet' : 'main';
  return <RowButton {...button} event={event} kind={kind} busy={busy} onPress={act} />;
}

export function RowNo({ event, ...button }) {
  const { decline, busy } = useDecline(event);
  return <RowButton {...button} event={event} kind="outline" busy={busy} onPress={decline} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.xxs } });
