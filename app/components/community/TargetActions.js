import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePin } from '../../hooks/community/useBoard';
import { useBlock, useDeleteWriting } from '../../hooks/community/useModeration';
import { useMe } from '../../hooks/useSession';
import { copyText } from '../../services/share';
import { Card, LinkRow, Writing } from '../ui';
import { WholePicture } from './WholePicture';

const Action = (props) => <LinkRow online right={null} {...props} />;

/** `onDeleted(target)` lets a screen leave when what it shows is gone. */
export function TargetActions({ target, organizer, onReport, onDone, onDeleted }) {
  const { t } = useTranslation('community');
  const { targetType, targetId, person, body, imageUrl, pinned } = target;
  const mine = person.id === useMe()?.id;
  const block = useBlock(onDone, { organizer });
  const deleteWriting = useDeleteWriting(() => {
    onDone();
    onDeleted?.(target);
  });
  const pin = usePin(onDone);

  function copy() {
    copyText(body);
    onDone();
  }

  return (
    <>
      <WholePicture url={imageUrl} />
      <Writing variant="detail" color="muted" numberOfLines={3}>
        {body}
      </Writing>
      <Card flush>
        {body ? <Action online={false} icon={Copy} label={t('copy')} onPress={copy} /> : null}
        {organizer && targetType === 'post' && (
          <Action
            icon={pinned ? PinOff : Pin}
            label={t(pinned ? 'board.unpin' : 'board.pin')}
            onPress={() => pin.mutate({ postId: targetId, pinned: !pinned })}
          />
        )}
        {!mine && <Action icon={Flag} label={t(`report.title.${targetType}`)} onPress={onReport} />}
        {!mine && !person.isDeleted && (
          <Action icon={Ban} label={t('block.action')} onPress={() => block(person)} />
        )}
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
