import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Empty, Header, PagedList, Screen, Text } from '../../components/ui';
import { useUnblock } from '../../hooks/community/useModeration';
import { usePaged } from '../../hooks/useApi';
import { colors, layout, space } from '../../styles/theme';

export function BlockedScreen() {
  const { t } = useTranslation('community');
  const blocked = usePaged('/me/blocks');
  const unblock = useUnblock();

  const renderPerson = ({ item: person }) => (
    <View style={styles.row}>
      <Avatar person={person} />
      <Text variant="strong" numberOfLines={2} style={layout.fill}>
        {person.displayName}
      </Text>
      <Button
        online
        small
        kind="quiet"
        label={t('blocked.unblock')}
        aria-label={t('blocked.unblockName', { name: person.displayName })}
        onPress={() => unblock.mutate(person.userId)}
      />
    </View>
  );

  return (
    <Screen scroll={false} header={<Header title={t('blocked.title')} />}>
      <PagedList
        query={blocked}
        renderItem={renderPerson}
        empty={<Empty icon={Ban} {...t('blocked.empty', { returnObjects: true })} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.between,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
