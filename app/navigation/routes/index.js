import { routes as account } from './account';
import { routes as community } from './community';
import { routes as events } from './events';
import { routes as groups } from './groups';
import { routes as market } from './market';
import { routes as notifications } from './notifications';
import { routes as season } from './season';

/** Every pushed screen: `{name, path, signedIn?, sheet?}`. laterScreens.js names its component. */
export const routes = [account, community, events, groups, market, notifications, season].flat();
