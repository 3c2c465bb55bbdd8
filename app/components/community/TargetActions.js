import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useBlock, useDeleteWriting } from '../../hooks/community/useModeration';
import { useAction } from '../../hooks/useApi';
import { useMe } from '../../hooks/useSession';
import { api } from '../../services/api';
import { copyText } from '../../services/share';
import { Card, LinkRow, Note } from '../ui';
import { WholePicture } from './WholePicture';

const Action = (props) => <LinkRow online right={null} {...props} />;

/** `onDeleted(target)` lets a screen leave when what it shows is gone. */
export function TargetActions({ target, organizer, onReport, onDone, onDeleted }) {
  const { t } = useTranslation('community');
  const { targetType, targetId, person, body, imageUrl, pinned } = target;
  const mine = person.id === useMe()?.id;
  const block = useBlock(onDone);
  const deleteWriting = useDeleteWriting(() => {
    onDone();
    onDeleted?.(target);
  });
  const pin = useAction(() => api.patch(`/posts/${targetId}`, { pinned: !pinned }), {
    refreshes: ['/groups', '/posts'],
    onSuccess: onDone,
  });

  function copy() {
    copyText(body);
    onDone();
  }

  return (
    <>
      <WholePicture url={imageUrl} />
      <Note numberOfLines={3}>{body}</Note>
      <Card flush>
        {body ? <Action online={false} icon={Copy} label={t('copy')} onPress={copy} /> : null}
        {organizer && targetType === 'post' && (
          <Action
            icon={pinned ? PinOff : Pin}
            label={t(pinned ? 'board.unpin' : 'board.pin')}
            onPress={pin.mutate}
          />
        )}
        {!mine && <Action icon={Flag} label={t(`report.title.${targetType}`)} onPress={onReport} />}
        {!mine && <Action icon={Ban} label={t('block.action')} onPress={() => block(person)} />}
        {(mine || organizer) && targetType !== 'person' && (
          <Action
            icon={Trash}
            tone="danger"
            label={t(`delete.action.${targetType}`)}
            onPress={() => deleteWriting(target)}
          />
        )}
      </Card>
    </>
  );
}
