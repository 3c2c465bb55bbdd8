import { community } from './community.js';
import { events } from './events.js';
import { groups } from './groups.js';
import { market } from './market.js';
import { open } from './open.js';
import { personal } from './personal.js';
import { season } from './season.js';

export { FRAMES } from './frames.js';
export { requestOf } from './row.js';

/** By method and path, as the OpenAPI document has them: a row, or one for each way to call it. */
export const ROUTES = {
  ...open,
  ...personal,
  ...groups,
  ...events,
  ...market,
  ...community,
  ...season,
};
