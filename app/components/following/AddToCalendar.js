import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { serverUrl } from '../../config';
import { useMyCalendar } from '../../hooks/following/useMyCalendar';
import { copyText } from '../../services/share';
import { confirm, toast } from '../../stores/overlays';
import { Button, Card, Loaded, Note, Sheet, Text } from '../ui';

function Address({ url, about }) {
  const { t } = useTranslation('following');
  const subscribe = () =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      toast(t('calendar.noApp'), { tone: 'warning' }),
    );
  return (
    <>
      <Note>{about}</Note>
      <Button icon={CalendarPlus} label={t('calendar.subscribe')} onPress={subscribe} />
      <Card>
        <Text variant="small" color="muted">
          {t('calendar.byHand')}
        </Text>
        <Text variant="small" selectable>
          {url}
        </Text>
        <Button
          small
          kind="quiet"
          icon={Copy}
          label={t('calendar.copy')}
          onPress={() => copyText(url)}
        />
      </Card>
    </>
  );
}

function MyAddress() {
  const { t } = useTranslation('following');
  const { calendar, revoke } = useMyCalendar(() => toast(t('calendar.revoked')));

  async function askToRevoke() {
    const question = t('calendar.revokeQuestion', { returnObjects: true });
    if (await confirm({ ...question, icon: RotateCcw, danger: true })) revoke.mutate();
  }

  return (
    <Loaded query={calendar}>
      {({ url }) => (
        <>
          <Address url={url} about={t('calendar.mine')} />
          <Button
            small
            online
            kind="ghost"
            icon={RotateCcw}
            label={t('calendar.revoke')}
            busy={revoke.isPending}
            onPress={askToRevoke}
          />
        </>
      )}
    </Loaded>
  );
}

/**
 * Offers the calendar of a public `group`, or without one my own. `as` is the control that opens
 * it (Button, LinkRow or IconButton), and gets the other props.
 */
export function AddToCalendar({ group, as: Control = Button, ...props }) {
  const { t } = useTranslation('following');
  const [open, setOpen] = useState(false);
  if (group?.visibility === 'private') return null;
  return (
    <>
      <Control
        icon={CalendarPlus}
        label={t('calendar.add')}
        onPress={() => setOpen(true)}
        {...(Control === Button && { kind: 'quiet' })}
        {...props}
      />
      <Sheet open={open} title={t('calendar.add')} onClose={() => setOpen(false)}>
        {group ? (
          <Address
            url={serverUrl(`/groups/${group.id}/calendar.ics`)}
            about={t('calendar.group', { name: group.name })}
          />
        ) : (
          <MyAddress />
        )}
      </Sheet>
    </>
  );
}
