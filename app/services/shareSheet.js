import { Share } from 'react-native';

export const hasShareSheet = true;

// Android shares only `message`.
export const openShareSheet = ({ title, url }) =>
  Share.share({ title, message: `${title}\n${url}` });
