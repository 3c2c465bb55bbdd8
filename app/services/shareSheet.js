import { Share } from 'react-native';

export const hasShareSheet = true;

// Android shares only `message`.
export const openShareSheet = ({ title, text, url }) =>
  Share.share({ title, message: `${text}\n${url}` });
