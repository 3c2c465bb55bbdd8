import { isOrganizer } from '@activity-group-events/core/access.js';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberRow } from '../../components/groups/MemberRow';
import { MemberSheet } from '../../components/groups/MemberSheet';
import { Empty, Header, PagedList, Screen, SearchField, Tabs } from '../../components/ui';
import { useLiveGroup } from '../../hooks/groups/useGroup';
import { useMemberActions } from '../../hooks/groups/useMemberActions';
import { useMembers } from '../../hooks/groups/useMembers';
import { useDebounced } from '../../hooks/useDebounced';
import { useNow } from '../../hooks/useNow';
import { space } from '../../styles/theme';

const STATUS_OF_TAB = { members: undefined, pending: 'pending', removed: 'removed' };
const TABS = Object.keys(STATUS_OF_TAB);

export function MembersScreen({ route, navigation }) {
  const { t } = useTranslation('groups');
  const { groupId, status } = route.params;
  const tab = TABS.includes(status) ? status : 'members';
  const { data: group } = useLiveGroup(groupId);
  const mine = group?.myMembership;
  const now = useNow();
  const act = useMemberActions(groupId);
  const [managed, setManaged] = useState(null);
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  const people = useMembers(groupId, { status: STATUS_OF_TAB[tab], q });

  const tabs = TABS.map((value) => ({
    value,
    label: t(`people.tabs.${value}`),
    count: value === 'pending' ? group?.requestCount : 0,
  }));
  const emptyWording = t(q ? 'people.noMatch' : `people.empty.${tab}`, { returnObjects: true });

  return (
    <Screen scroll={false} header={<Header title={t('people.title')} subtitle={group?.name} />}>
      {isOrganizer(mine) && (
        <Tabs
          tabs={tabs}
          value={tab}
          onChange={(value) => navigation.setParams({ status: STATUS_OF_TAB[value] })}
        />
      )}
      <View style={styles.search}>
        <SearchField label={t('people.search')} value={typed} onChange={setTyped} maxLength={60} />
      </View>
      <PagedList
        query={people}
        empty={<Empty icon={q ? SearchX : Users} {...emptyWording} />}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            mine={mine}
            now={now}
            onAct={act}
            onManage={() => setManaged(item)}
          />
        )}
      />
      {managed && (
        <MemberSheet member={managed} mine={mine} onAct={act} onClose={() => setManaged(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
