import { pageOf } from '#platform/http/paging.js';
import { ids } from '#platform/http/schemas.js';
import { authorize } from '../groups/access.js';
import { dashboardReply, getDashboard } from './dashboard.js';
import { myNextDates, organizedDate } from './dates.js';

export function organizing(app, ctx) {
  app.get('/groups/:id/dashboard', {
    schema: {
      summary: 'A group’s next dates, and whatever needs an organizer’s decision',
      params: ids('id'),
      response: { 200: dashboardReply },
    },
    async handler({ params, userId }) {
      await authorize(ctx, 'organizer', params.id, userId);
      return getDashboard(ctx, params.id, userId);
    },
  });

  app.get('/me/organizing', {
    schema: {
      summary: 'The first dates that I organize in the coming two days',
      response: { 200: pageOf(organizedDate) },
    },
    handler: async ({ userId }) => ({ items: await myNextDates(ctx, userId), next: null }),
  });
}
