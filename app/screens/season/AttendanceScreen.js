import { isOrganizer } from '@activity-group-events/core/access.js';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AttendanceHead,
  AttendanceMeanings,
  AttendanceRow,
} from '../../components/season/AttendanceTable';
import { PeriodPicker, usualPeriod } from '../../components/season/PeriodPicker';
import { hasData, Header, IconButton, Loaded, Note, PagedList, Screen } from '../../components/ui';
import { useGroup } from '../../hooks/groups/useGroup';
import { useAttendance, useAttendanceExport } from '../../hooks/season/useAttendance';
import { useMe } from '../../hooks/useSession';
import { space } from '../../styles/theme';

const renderRow = ({ item }) => <AttendanceRow record={item} />;

function Everyone({ group }) {
  const { t } = useTranslation('season', { keyPrefix: 'attendance' });
  const [period, setPeriod] = useState(usualPeriod);
  const [sort, setSort] = useState('played');
  const query = useAttendance(group.id, { ...period, sort });
  const csv = useAttendanceExport(group.id, { ...period, sort });

  const header = (
    <Header title={t('title')} subtitle={group.name}>
      <IconButton
        online
        icon={Download}
        label={t('export')}
        disabled={csv.isPending}
        onPress={csv.mutate}
      />
    </Header>
  );
  const top = (
    <>
      <View style={styles.block}>
        <PeriodPicker onChange={setPeriod} />
      </View>
      <AttendanceHead sort={sort} onSort={setSort} />
    </>
  );
  const meanings = (
    <View style={styles.block}>
      <AttendanceMeanings />
    </View>
  );
  return (
    <Screen scroll={false} header={header}>
      <PagedList
        query={query}
        header={top}
        renderItem={renderRow}
        {...(hasData(query) && !query.hasNextPage && { ListFooterComponent: meanings })}
      />
    </Screen>
  );
}

function Mine({ group }) {
  const { t } = useTranslation('season', { keyPrefix: 'attendance' });
  const [period, setPeriod] = useState(usualPeriod);
  const query = useAttendance(group.id, period);
  const myId = useMe()?.id;
  return (
    <Screen header={<Header title={t('mine')} subtitle={group.name} />} onRefresh={query.refetch}>
      <PeriodPicker onChange={setPeriod} />
      <Loaded query={query}>
        {() => (
          <>
            <AttendanceMeanings record={query.items.find(({ userId }) => userId === myId)} />
            <Note>{t('private')}</Note>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function AttendanceScreen({ route }) {
  const { t } = useTranslation('season');
  const query = useGroup(route.params.groupId);
  if (hasData(query)) {
    const Shown = isOrganizer(query.data.myMembership) ? Everyone : Mine;
    return <Shown group={query.data} />;
  }
  return (
    <Screen header={<Header title={t('attendance.title')} />}>
      <Loaded query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
