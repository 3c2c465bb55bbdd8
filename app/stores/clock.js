import { create } from 'zustand';

const TOLERANCE_MS = 1000;

/** How far the server's clock is ahead of the device's. */
export const useClockStore = create(() => ({ offsetMs: 0 }));

export const serverNow = () => Date.now() + useClockStore.getState().offsetMs;

/** The server read `serverTime` at some moment between `sentAt` and now. */
export function noteServerTime(serverTime, sentAt) {
  const { offsetMs } = useClockStore.getState();
  const least = serverTime - Date.now();
  const most = serverTime - sentAt;
  if (offsetMs < least - TOLERANCE_MS || offsetMs > most + TOLERANCE_MS) {
    useClockStore.setState({ offsetMs: least });
  }
}
