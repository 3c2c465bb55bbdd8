import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { followDevice } from '../../services/discoverPlace';
import { homeOf } from '../../services/profile';
import { useDiscoverStore } from '../../stores/discover';
import { useApi } from '../useApi';
import { useMe, useMeQuery } from '../useSession';

/** Whether the device has been asked where it is. It is asked again whenever Discover is back in sight. */
function useDeviceAsked() {
  const [asked, setAsked] = useState(false);
  useFocusEffect(
    useCallback(() => {
      followDevice().then(() => setAsked(true));
      const listener = AppState.addEventListener('change', (state) => {
        if (state === 'active') followDevice();
      });
      return () => listener.remove();
    }, []),
  );
  return asked;
}

/**
 * The `{label, lat, lng}` that Discover searches round: a chosen place, else where the device is,
 * else home. With none of them it is null, and `isLooking` until that is certain.
 */
export function useSearchCenter() {
  const { t } = useTranslation();
  const me = useMe();
  const profile = useMeQuery();
  // Only the first try counts: what is drawn after a failure asks again, and would be undrawn.
  const isLoading = profile.isLoading && !profile.isFetched;
  const asked = useDeviceAsked();
  const chosenPlace = useDiscoverStore((state) => state.chosenPlace);
  const devicePosition = useDiscoverStore((state) => state.devicePosition);
  const town = useApi('/places/nearest', {
    params: { ...devicePosition },
    enabled: Boolean(devicePosition && !chosenPlace),
    staleTime: Infinity,
  });

  const here = devicePosition && { ...devicePosition, label: town.data?.label ?? t('place.here') };
  // Until the profile has come, its radius is not known either.
  const center = isLoading ? null : (chosenPlace ?? here ?? (me && homeOf(me)));
  return { center, isLooking: !center && (isLoading || !asked) };
}
