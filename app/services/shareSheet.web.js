import { logger } from './logger';

export const hasShareSheet = 'share' in navigator;

// Closing the sheet without choosing rejects.
export const openShareSheet = (link) => navigator.share(link).catch(logger.warn);
