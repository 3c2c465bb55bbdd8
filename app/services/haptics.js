import * as Haptics from 'expo-haptics';
import { logger } from './logger';

const notify = (type) => Haptics.notificationAsync(type).catch(logger.warn);

export const haptics = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logger.warn),
  success: () => notify(Haptics.NotificationFeedbackType.Success),
  warning: () => notify(Haptics.NotificationFeedbackType.Warning),
};
