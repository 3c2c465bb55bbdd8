import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const BLANK = {
  tab: 'groups',
  showsMap: false,
  search: '',
  activityType: null,
  /** For events: one of `DAYS`, or null for any. */
  day: null,
  hasSpots: false,
  /** Null stands for the profile's radius. */
  radiusKm: null,
  /** A place that the person chose. Without one, Discover follows the device. */
  chosenPlace: null,
  devicePosition: null,
};

/** All but the typed text outlives the app, so that it finds its last list when it starts offline. */
export const useDiscoverStore = create(
  persist(() => BLANK, {
    name: 'discover',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => ({ ...state, search: '' }),
  }),
);

// A persisted store answers with a promise, which an effect would take for its clean-up.
export const changeDiscover = (changes) => void useDiscoverStore.setState(changes);

export const restoreDiscover = () => useDiscoverStore.persist.rehydrate();

export const resetDiscover = () => changeDiscover(BLANK);
