export { askForNotifications } from './display';
