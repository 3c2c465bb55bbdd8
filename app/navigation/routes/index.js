import { routes as account } from './account';
import { routes as community } from './community';
import { routes as discovery } from './discovery';
import { routes as events } from './events';
import { routes as following } from './following';
import { routes as groups } from './groups';
import { routes as market } from './market';
import { routes as notifications } from './notifications';

/** Every pushed screen: `{name, path, component, signedIn?, sheet?}`. */
export const routes = [
  account,
  community,
  discovery,
  events,
  following,
  groups,
  market,
  notifications,
].flat();
