import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const TOLERANCE_MS = 1000;

/** A device's clock that has gone back, or has moved on by the whole offset, may have been put right. */
function stillHolds({ offsetMs, notedAt }) {
  const movedMs = Date.now() - notedAt;
  return movedMs >= 0 && movedMs < Math.abs(offsetMs);
}

/** How far the server's clock is ahead of the device's. Kept, since saved screens come before any reply. */
export const useClockStore = create(
  persist(() => ({ offsetMs: 0 }), {
    name: 'clock',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (saved, current) => (saved && stillHolds(saved) ? saved : current),
  }),
);

export const restoreClock = () => useClockStore.persist.rehydrate();

export const serverNow = () => Date.now() + useClockStore.getState().offsetMs;

/** The server read `serverTime` at some moment between `sentAt` and now. */
export function noteServerTime(serverTime, sentAt) {
  const { offsetMs } = useClockStore.getState();
  const least = serverTime - Date.now();
  const most = serverTime - sentAt;
  if (offsetMs < least - TOLERANCE_MS || offsetMs > most + TOLERANCE_MS) {
    useClockStore.setState({ offsetMs: least, notedAt: Date.now() });
  }
}
