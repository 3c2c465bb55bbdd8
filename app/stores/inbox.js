import { create } from 'zustand';

/** `unreadCount` and the system's `permission` are null until they are known. */
export const useInboxStore = create(() => ({ unreadCount: null, permission: null, banner: null }));

export const hideBanner = () => useInboxStore.setState({ banner: null });
