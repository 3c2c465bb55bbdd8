import { create } from 'zustand';

const TOAST_MS = 4000;
const LONG_TOAST_MS = 8000;

/** `footerHeight` is that of what the screen in front has pinned at its foot. */
export const useOverlayStore = create(() => ({
  question: null,
  notice: null,
  hosts: [],
  footerHeight: 0,
}));

let toastTimer;

/** Asks in a dialog, and resolves to whether the person agreed. */
export function confirm(question) {
  useOverlayStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useOverlayStore.setState({ question: null });
      resolve(agreed);
    };
    useOverlayStore.setState({ question: { ...question, answer } });
  });
}

export const hideToast = () => useOverlayStore.setState({ notice: null });

export function toast(message, { tone = 'success', action } = {}) {
  const duration = action || tone === 'danger' ? LONG_TOAST_MS : TOAST_MS;
  useOverlayStore.setState({ notice: { message, tone, action } });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, duration);
}

export const toastError = (error) => toast(error.message, { tone: 'danger' });

/** Runs a write. Its success takes down the error that was showing when it began. */
export async function clearingError(write) {
  const { notice } = useOverlayStore.getState();
  const result = await write();
  if (notice?.tone === 'danger' && notice === useOverlayStore.getState().notice) hideToast();
  return result;
}
