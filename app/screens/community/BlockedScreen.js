import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Button,
  Empty,
  Header,
  HiddenWhenNarrow,
  PagedList,
  Screen,
  Text,
  useIsNarrow,
} from '../../components/ui';
import { useBlocked } from '../../hooks/community/useModeration';
import { layout, space } from '../../styles/theme';

export function BlockedScreen() {
  const { t } = useTranslation('community');
  const { blocked, unblock } = useBlocked();
  const cramped = useIsNarrow();

  const renderPerson = ({ item: person }) => (
    <View style={styles.row}>
      <HiddenWhenNarrow>
        <Avatar person={person} />
      </HiddenWhenNarrow>
      <Text variant="strong" numberOfLines={2} style={cramped ? layout.wholeLine : layout.fill}>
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
  row: { ...layout.listRow, ...layout.wrap, columnGap: space.sm },
});
