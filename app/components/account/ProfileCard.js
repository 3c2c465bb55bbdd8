import { readableEmail } from '@activity-group-events/core/schemas/accounts.js';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSavePhoto } from '../../hooks/account/useProfile';
import { useUpload } from '../../hooks/useUpload';
import { colors, layout, radius, space } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { Avatar, Button, Card, Divider, Tap, Text } from '../ui';

function Photo({ me }) {
  const { t } = useTranslation();
  const { pick, busy } = useUpload();
  const save = useSavePhoto();

  async function change() {
    const url = await pick();
    if (url) save.mutate(url);
  }

  return (
    <View style={layout.center}>
      <Tap online label={t(me.photoUrl ? 'photo.change' : 'photo.add')} onPress={change}>
        <Avatar person={me} size={100} ring />
        <View style={styles.badge}>
          {busy || save.isPending ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <Camera size={16} color={colors.text} />
          )}
        </View>
      </Tap>
      {me.photoUrl && (
        <Button
          small
          online
          kind="ghost"
          label={t('photo.remove')}
          onPress={() => save.mutate(null)}
        />
      )}
    </View>
  );
}

export function ProfileCard({ me, onEditName }) {
  const { t } = useTranslation('account');
  const since = formatDate(me.createdAt, undefined, { month: 'long', year: 'numeric' });
  return (
    <Card rim>
      <Photo me={me} />
      <View>
        <Tap
          online
          label={t('profile.editName', { name: me.displayName })}
          onPress={onEditName}
          style={styles.name}
        >
          <Text variant="title" center style={layout.shrink}>
            {me.displayName}
          </Text>
          <Pencil size={16} color={colors.accent} />
        </Tap>
        <Text variant="small" color="muted" center>
          {t('profile.since', { since })}
        </Text>
      </View>
      <Divider />
      <View>
        <Text variant="label" center>
          {readableEmail(me.email)}
        </Text>
        <Text variant="small" color="muted" center>
          {t('profile.emailPrivate')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { ...layout.row, justifyContent: 'center' },
  badge: {
    ...layout.center,
    position: 'absolute',
    right: -space.xxs,
    bottom: 0,
    width: 36,
    height: 36,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
