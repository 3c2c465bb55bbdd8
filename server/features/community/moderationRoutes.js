import { newReport } from '#core/schemas/community.js';
import { id, text } from '#core/schemas/fields.js';
import { createOnce } from '#platform/http/createOnce.js';
import { pageOf, pageQuery } from '#platform/http/paging.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { timePageQuery } from './timePages.js';
import { retractWritings } from './writing.js';
import { addBlock, blockReply, listBlocks, removeBlock } from './moderation/blocks.js';
import { authorizeReporting, createReport, getReport, reportReply } from './moderation/reports.js';
import { dismissReport, listReports, openReportReply } from './moderation/review.js';

export function moderationRoutes(app, ctx) {
  app.post('/reports', {
    schema: {
      summary: 'Report a message, post, comment, person or group',
      body: newReport,
      response: { 201: reportReply },
    },
    handler: (request, reply) =>
      createOnce(request, reply, {
        create: (reportId) => createReport(ctx, reportId, request.userId, request.body),
        read: (reportId) => getReport(ctx, reportId),
        authorize: (report) => authorizeReporting(ctx, report, request.userId),
      }),
  });

  app.get('/groups/:id/reports', {
    schema: {
      summary: 'The group’s open reports, newest first, for organizers',
      params: ids('id'),
      querystring: timePageQuery,
      response: { 200: pageOf(openReportReply) },
    },
    handler: ({ params, userId, query }) => listReports(ctx, params.id, userId, query),
  });

  app.delete('/reports/:id', {
    schema: { summary: 'Dismiss a report', params: ids('id'), response: { 204: noContent } },
    handler: withNoContent(({ params, userId }) => dismissReport(ctx, params.id, userId)),
  });

  app.get('/me/blocks', {
    schema: {
      summary: 'The people I have blocked, by name',
      querystring: pageQuery(text('a name', { max: 200 }), id),
      response: { 200: pageOf(blockReply) },
    },
    handler: ({ userId, query }) => listBlocks(ctx, userId, query),
  });

  app.put('/me/blocks/:id', {
    schema: { summary: 'Block a person', params: ids('id'), response: { 200: blockReply } },
    handler: ({ userId, params }) =>
      ctx.transaction(async (tx) => {
        const person = await addBlock(tx, userId, params.id);
        await retractWritings(tx, params.id, userId);
        return person;
      }),
  });

  app.delete('/me/blocks/:id', {
    schema: { summary: 'Unblock a person', params: ids('id'), response: { 204: noContent } },
    handler: withNoContent(({ userId, params }) => removeBlock(ctx, userId, params.id)),
  });
}
