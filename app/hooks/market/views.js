import { GROUP_VIEWS } from '../groups/useGroup';

/** Where a change to something on sale, or a purchase of it, can show. */
export const MARKET_VIEWS = [...GROUP_VIEWS, '/payments', '/me/payments'];
