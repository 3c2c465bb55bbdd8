import * as z from 'zod';
import { isOrganizer } from '#core/access.js';
import { id, text } from '#core/schemas/fields.js';
import { attendanceView, settlement } from '#core/schemas/season.js';
import { sendCsv } from '#platform/http/csv.js';
import { cursorInstant, pageOf, pageQuery } from '#platform/http/paging.js';
import { ids, instant, noContent, withNoContent } from '#platform/http/schemas.js';
import { authorize } from '../groups/access.js';
import { attendanceAsTable, attendanceReply, listAttendance } from './attendance.js';
import {
  duesSummary,
  guestDebt,
  listBalances,
  listGuestDebts,
  listMyBalances,
  myBalance,
  personBalance,
  summarizeDues,
} from './balances.js';
import { remind } from './remind.js';
import { clearUnplayed, settle, waive } from './settle.js';
import { listUnplayed, unplayedReply } from './unplayed.js';

const params = ids('id');
const personParams = ids('id', 'userId');
const dateParams = ids('id', 'userId', 'eventId');
const nameKey = text('a name', { max: 1000 });
const byDate = pageQuery(cursorInstant, id);
const balanceLeft = z.object({ owesCents: z.int() });

const targetOf = ({ params, userId }) => ({
  groupId: params.id,
  personId: params.userId,
  actorId: userId,
});

function attendanceRoutes(app, ctx) {
  async function whose({ params, userId }) {
    const standing = await authorize(ctx, 'member', params.id, userId);
    return { groupId: params.id, userId: isOrganizer(standing) ? null : userId };
  }

  app.get('/groups/:id/attendance', {
    schema: {
      summary: 'Every member’s attendance, or for someone who is no organizer their own',
      params,
      querystring: pageQuery(z.int(), nameKey, id).extend(attendanceView.shape),
      response: { 200: pageOf(attendanceReply) },
    },
    handler: async (request) => listAttendance(ctx, await whose(request), request.query),
  });

  app.get('/groups/:id/attendance.csv', {
    schema: { summary: 'Attendance as a spreadsheet', params, querystring: attendanceView },
    handler: async (request, reply) =>
      sendCsv(reply, await attendanceAsTable(ctx, await whose(request), request.query)),
  });
}

function duesRoutes(app, ctx) {
  const forOrganizers = (path, summary, { read, reply, ...schema }) =>
    app.get(`/groups/:id/${path}`, {
      schema: { summary, params, ...schema, response: { 200: reply } },
      async handler({ params, userId, query }) {
        await authorize(ctx, 'organizer', params.id, userId);
        return read(ctx, params.id, query);
      },
    });

  forOrganizers('dues', 'Who owes the group, by name', {
    querystring: pageQuery(nameKey, id),
    read: listBalances,
    reply: pageOf(personBalance),
  });
  forOrganizers('dues/guests', 'The named guests who owe, latest first', {
    querystring: byDate,
    read: listGuestDebts,
    reply: pageOf(guestDebt),
  });
  forOrganizers('dues/unplayed', 'Who paid and did not play, latest first', {
    querystring: byDate,
    read: listUnplayed,
    reply: pageOf(unplayedReply),
  });
  forOrganizers('dues/summary', 'What the group is owed in all', {
    read: summarizeDues,
    reply: duesSummary,
  });

  app.get('/me/dues', {
    schema: {
      summary: 'What I owe each group, and how to pay',
      querystring: pageQuery(id),
      response: { 200: pageOf(myBalance) },
    },
    handler: ({ userId, query }) => listMyBalances(ctx, userId, query),
  });

  app.post('/groups/:id/dues/:userId/settle', {
    schema: {
      summary: 'Tick Paid on every date that someone, or a named guest, owes',
      params: personParams,
      body: settlement,
      response: { 200: balanceLeft },
    },
    handler: (request) => settle(ctx, targetOf(request), request.body.owesCents),
  });

  app.post('/groups/:id/dues/:userId/remind', {
    schema: {
      summary: 'Remind someone of what they owe, at most once a week',
      params: personParams,
      response: { 200: z.object({ remindedAt: instant }) },
    },
    handler: (request) => remind(ctx, targetOf(request)),
  });

  app.put('/groups/:id/dues/:userId/waivers/:eventId', {
    schema: { summary: 'Waive one date', params: dateParams, response: { 200: balanceLeft } },
    handler: (request) => waive(ctx, targetOf(request), request.params.eventId),
  });

  app.delete('/groups/:id/dues/:userId/unplayed/:eventId', {
    schema: {
      summary: 'Clear a payment for a date that was not played',
      params: dateParams,
      response: { 204: noContent },
    },
    handler: withNoContent((request) =>
      clearUnplayed(ctx, targetOf(request), request.params.eventId),
    ),
  });
}

/** What a group's rosters add up to: who comes, and who owes. */
export function season(app, ctx) {
  attendanceRoutes(app, ctx);
  duesRoutes(app, ctx);
}
