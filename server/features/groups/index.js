import { groupRoutes } from './groupRoutes.js';
import { inviteRoutes } from './inviteRoutes.js';
import { keepViewsLive } from './liveViews.js';
import { memberRoutes } from './memberRoutes.js';
import { expiryJob } from './paidTime.js';
import { keepMarksLive } from './unread.js';

export function groups(app, ctx) {
  ctx.dueWork.add(expiryJob);
  keepViewsLive(ctx);
  keepMarksLive(ctx);
  groupRoutes(app, ctx);
  memberRoutes(app, ctx);
  inviteRoutes(app, ctx);
}
