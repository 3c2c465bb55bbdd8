import { boardRoutes } from './boardRoutes.js';
import { chatRoutes } from './chatRoutes.js';
import { deliveriesJob } from './emailDeliveries.js';
import { emailRoutes } from './emailRoutes.js';
import { liveChat } from './liveChat.js';
import { moderationRoutes } from './moderationRoutes.js';

export function community(app, ctx) {
  liveChat(ctx);
  ctx.dueWork.add(deliveriesJob);
  for (const routes of [chatRoutes, boardRoutes, emailRoutes, moderationRoutes]) routes(app, ctx);
}
