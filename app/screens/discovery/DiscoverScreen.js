import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EventFilters } from '../../components/discovery/EventFilters';
import { FilterBar } from '../../components/discovery/FilterBar';
import { KINDS } from '../../components/discovery/kinds';
import { PlacePrompt } from '../../components/discovery/PlaceChoices';
import { ResultList } from '../../components/discovery/ResultList';
import { ResultMap } from '../../components/discovery/ResultMap';
import { IconButton, Loading, Screen, SearchField, Tabs, TopHeader } from '../../components/ui';
import { useEventFilters } from '../../hooks/discovery/useEventFilters';
import { useRadius } from '../../hooks/discovery/useRadius';
import { useSearchCenter } from '../../hooks/discovery/useSearchCenter';
import { useDebounced } from '../../hooks/useDebounced';
import { changeDiscover, useDiscoverStore } from '../../stores/discover';
import { space } from '../../styles/theme';

export function DiscoverScreen() {
  const { t } = useTranslation('discovery');
  const { tab, showsMap, search, activityType } = useDiscoverStore();
  const { center, isLooking } = useSearchCenter();
  const radiusKm = useRadius();
  const eventFilters = useEventFilters();
  const q = useDebounced(search.trim());

  if (!center) {
    return (
      <Screen tab header={<TopHeader />}>
        {isLooking ? <Loading /> : <PlacePrompt />}
      </Screen>
    );
  }

  const area = { lat: center.lat, lng: center.lng, radiusKm };
  const params = {
    ...area,
    ...(activityType && { activityType }),
    ...(q && { q }),
    ...(tab === 'events' && eventFilters),
  };
  const Results = showsMap ? ResultMap : ResultList;
  const header = (
    <TopHeader>
      <IconButton
        icon={showsMap ? List : MapIcon}
        label={t(showsMap ? 'showList' : 'showMap')}
        onPress={() => changeDiscover({ showsMap: !showsMap })}
      />
    </TopHeader>
  );

  return (
    <Screen tab scroll={false} header={header}>
      <SearchField
        label={t('search')}
        value={search}
        maxLength={100}
        onChange={(typed) => changeDiscover({ search: typed })}
        style={styles.search}
      />
      <FilterBar center={center} radiusKm={radiusKm} activityType={activityType} />
      <Tabs
        tabs={Object.keys(KINDS).map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={tab}
        onChange={(value) => changeDiscover({ tab: value })}
      />
      {tab === 'events' && <EventFilters />}
      {/* A new search starts at the top of its list, and with a map that fits it. */}
      <Results key={tab + JSON.stringify(params)} tab={tab} params={params} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.md, marginTop: space.sm } });
