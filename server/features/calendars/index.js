import * as z from 'zod';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import {
  findGroupCalendar,
  findPersonalCalendar,
  getCalendarAddress,
  revokeCalendarAddress,
} from './calendars.js';
import { sendCalendar } from './send.js';

export function calendars(app, ctx) {
  app.get('/me/calendar', {
    schema: {
      summary: 'The secret address of my iCalendar feed',
      response: { 200: z.object({ url: z.string() }) },
    },
    handler: ({ userId }) => getCalendarAddress(ctx, userId),
  });

  app.delete('/me/calendar', {
    schema: { summary: 'Revoke that address; the next is a new one', response: { 204: noContent } },
    handler: withNoContent(({ userId }) => revokeCalendarAddress(ctx, userId)),
  });

  app.get('/calendars/:secret.ics', {
    config: { auth: 'none' },
    schema: {
      summary: 'A person’s RSVPs, registrations and bookings, as iCalendar',
      params: z.object({ secret: z.string().regex(/^[\w-]+$/) }),
    },
    handler: async ({ params }, reply) =>
      sendCalendar(ctx, reply, await findPersonalCalendar(ctx, params.secret)),
  });

  app.get('/groups/:id/calendar.ics', {
    config: { auth: 'none' },
    schema: { summary: 'A public group’s events, as iCalendar', params: ids('id') },
    handler: async ({ params }, reply) =>
      sendCalendar(ctx, reply, await findGroupCalendar(ctx, params.id)),
  });
}
