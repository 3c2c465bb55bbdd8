import { newMessage } from '@activity-group-events/core/schemas/community.js';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useUpload } from '../../hooks/useUpload';
import { enqueue } from '../../services/chatQueue';
import { colors, layout, radius, size } from '../../styles/theme';
import { IconButton, Picture } from '../ui';
import { Composer } from './Composer';

export function ChatComposer({ groupId, onSent }) {
  const { t } = useTranslation('community');
  const upload = useUpload();
  const form = useForm({
    schema: newMessage,
    initial: { body: '', imageUrl: null },
    toInput: (values) => ({ ...values, groupId }),
    guard: true,
    onSubmit(message) {
      enqueue(message);
      form.reset();
      onSent();
    },
  });
  const { imageUrl } = form.values;

  async function attach() {
    const url = await upload.pick();
    if (url) form.set('imageUrl', url);
  }

  // Only a browser reports the Shift key, so on a phone Enter stays a new line.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (form.dirty) form.submit();
  }

  return (
    <>
      {imageUrl && (
        <View style={layout.row}>
          <Picture url={imageUrl} label={t('chat.attached')} style={styles.attachment} />
          <IconButton
            icon={X}
            label={t('chat.detach')}
            onPress={() => form.set('imageUrl', null)}
          />
        </View>
      )}
      <Composer
        form={form}
        label={t('chat.field')}
        sendLabel={t('chat.send')}
        onKeyPress={sendOnEnter}
      >
        {upload.busy ? (
          <ActivityIndicator
            aria-label={t('chat.uploading')}
            color={colors.orchid}
            style={styles.busy}
          />
        ) : (
          <IconButton online icon={ImagePlus} label={t('chat.attach')} onPress={attach} />
        )}
      </Composer>
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { width: 72, height: 72, borderRadius: radius.sm },
  busy: { width: size.target, height: size.target },
});
