import { REMINDER_LEAD } from '@activity-group-events/core/reminders.js';
import { HOUR } from '@activity-group-events/core/time.js';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Band,
  Card,
  Divider,
  Header,
  Loaded,
  Screen,
  Section,
  Text,
  Toggle,
} from '../../components/ui';
import { lookOf } from '../../constants/notificationLooks';
import {
  useNotificationPrefs,
  useSaveToggle,
} from '../../hooks/notifications/useNotificationPrefs';
import { requestPermission } from '../../services/notifications/display';
import { systemTray } from '../../services/notifications/systemTray';
import { useInboxStore } from '../../stores/inbox';

const TOGGLE_ICONS = {
  newEvents: lookOf('new_event').icon,
  chat: lookOf('chat').icon,
  board: lookOf('board').icon,
  reminders: lookOf('reminder').icon,
  receipts: lookOf('receipt').icon,
};

function PermissionBand() {
  const { t } = useTranslation('notifications');
  const permission = useInboxStore((inbox) => inbox.permission);
  if (permission === 'askable') {
    const action = { label: t('permission.allow'), onPress: requestPermission };
    return <Band icon={BellOff} text={t('permission.askable')} action={action} />;
  }
  if (permission !== 'blocked') return null;
  const { openSettings } = systemTray;
  const action = openSettings && { label: t('permission.settings'), onPress: openSettings };
  const text = t(action ? 'permission.blocked' : 'permission.blockedInBrowser');
  return <Band icon={BellOff} text={text} action={action} />;
}

function Toggles({ prefs }) {
  const { t } = useTranslation('notifications');
  const save = useSaveToggle();
  const toggle = (name) => ({
    ...t(`settings.toggles.${name}`, { returnObjects: true, hours: REMINDER_LEAD / HOUR }),
    value: prefs[name],
    onChange: (value) => save(name, value),
    online: true,
  });

  return (
    <>
      <Section title={t('settings.tellMe')}>
        <Card flush>
          {Object.entries(TOGGLE_ICONS).map(([name, icon], index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <Toggle icon={icon} {...toggle(name)} />
            </Fragment>
          ))}
        </Card>
        <Text variant="small" color="muted">
          {t('settings.always')}
        </Text>
      </Section>
      <Section title={t('settings.email')}>
        <Card flush>
          <Toggle
            icon={Mail}
            {...toggle('digest')}
            value={prefs.digest && prefs.newEvents}
            disabled={!prefs.newEvents}
          />
        </Card>
        <Text variant="small" color="muted">
          {t('settings.emailNote')}
        </Text>
      </Section>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const prefs = useNotificationPrefs();
  return (
    <Screen header={<Header title={t('settings.title')} />} onRefresh={prefs.refetch}>
      <PermissionBand />
      <Loaded query={prefs}>{(data) => <Toggles prefs={data} />}</Loaded>
    </Screen>
  );
}
