import { groupRoutes } from './groupRoutes.js';
import { inviteRoutes } from './inviteRoutes.js';
import { memberRoutes } from './memberRoutes.js';
import { expiryJob } from './paidTime.js';

export function groups(app, ctx) {
  ctx.dueWork.add(expiryJob);
  groupRoutes(app, ctx);
  memberRoutes(app, ctx);
  inviteRoutes(app, ctx);
}
