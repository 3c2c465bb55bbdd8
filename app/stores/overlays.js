import { create } from 'zustand';

const TOAST_MS = 4000;
const LONG_TOAST_MS = 8000;

export const useOverlayStore = create(() => ({ question: null, notice: null, hosts: [] }));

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
  useOverlayStore.setState({ notice: { message, tone, action, duration } });
}

export const toastError = (error) => toast(error.message, { tone: 'danger' });
