import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import { announcementsJob } from './announcements.js';
import { clearDailyMail } from './dailyMail.js';
import { digestJob } from './digest.js';
import {
  clearOldNotifications,
  countUnread,
  inboxQuery,
  inboxReply,
  listInbox,
  markRead,
  readSelection,
  unreadReply,
} from './inbox.js';
import { notificationMailJobs } from './mail.js';
import { changePrefs, getPrefs, prefsChanges, prefsReply } from './prefs.js';
import { createPush } from './push.js';
import { unsubscribeRoutes } from './unsubscribe.js';

export function notifications(app, ctx) {
  for (const job of [announcementsJob, ...notificationMailJobs, digestJob]) ctx.dueWork.add(job);
  for (const chore of [clearOldNotifications, clearDailyMail]) ctx.dueWork.addChore(chore);

  const push = createPush(ctx);
  ctx.subscribe('inbox', push);
  // Not awaited: on a busy server the rounds go on and on, and the socket's own frames would wait.
  ctx.sockets.onReady(({ userId }) => {
    push([userId]).catch((error) => ctx.log.error({ err: error }, 'A socket could not catch up'));
  });
  ctx.sockets.onFrame('ack', z.object({ id }), ({ userId }, frame) => markRead(ctx, userId, frame));

  app.register((scope) => unsubscribeRoutes(scope, ctx));

  app.get('/me/notifications', {
    schema: {
      summary: 'My inbox, newest first',
      querystring: inboxQuery,
      response: { 200: inboxReply },
    },
    handler: ({ userId, query }) => listInbox(ctx, userId, query),
  });

  app.post('/me/notifications/read', {
    schema: {
      summary: 'Mark notifications as read: those that match, or all',
      body: readSelection,
      response: { 200: unreadReply },
    },
    async handler({ userId, body }) {
      await markRead(ctx, userId, body);
      return countUnread(ctx, userId);
    },
  });

  app.get('/me/notification-prefs', {
    schema: { summary: 'My notification settings', response: { 200: prefsReply } },
    handler: (request) => getPrefs(ctx, request),
  });

  app.patch('/me/notification-prefs', {
    schema: {
      summary: 'Change my notification settings, or this device’s push token',
      body: prefsChanges,
      response: { 200: prefsReply },
    },
    handler: (request) => changePrefs(ctx, request, request.body),
  });
}
