import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useRosterExport, useRosterList } from '../../hooks/events/useRoster';
import { copyText } from '../../services/share';
import { useDateActions } from '../organizing/useDateActions';
import { Card, LinkRow, Sheet } from '../ui';
import { listAsText } from './describe';

export function MoreSheet({ event, now, onClose }) {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const going = useRosterList(event.id, 'going');
  const exportCsv = useRosterExport(event);
  const { message } = useDateActions(event, now);
  const thenClose = (act) => () => {
    act();
    onClose();
  };
  const viewEvent = () => navigation.navigate('Event', { eventId: event.id }, { pop: true });

  return (
    <Sheet open title={t('more.title')} onClose={onClose}>
      <Card flush>
        <LinkRow
          icon={ClipboardCopy}
          label={t('more.copy')}
          hint={t('more.copyHint')}
          disabled={!going.data}
          right={null}
          onPress={thenClose(() => copyText(listAsText(event, going), t('more.copied')))}
        />
        <LinkRow
          online
          icon={Download}
          label={t('more.export')}
          disabled={exportCsv.isPending}
          right={null}
          onPress={() => exportCsv.mutate(undefined, { onSuccess: onClose })}
        />
        {message && <LinkRow {...message} onPress={thenClose(message.onPress)} />}
        <LinkRow icon={CalendarDays} label={t('more.event')} onPress={thenClose(viewEvent)} />
      </Card>
    </Sheet>
  );
}
