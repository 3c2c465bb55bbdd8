import * as z from 'zod';
import { foldText } from '#core/text.js';
import { createOnce } from '#platform/http/createOnce.js';
import { sql } from '#platform/sql.js';
import { notFound } from '#core/refusal.js';

export function groups(app, ctx) {
  app.post('/groups', {
    schema: { summary: 'Start a group', body: z.looseObject({ name: z.string() }) },
    handler: (request, reply) =>
      createOnce(request, reply, {
        create: (id) =>
          ctx.transaction(async ({ db, clock }) => {
            const { body, userId } = request;
            await db.run(sql`
              insert into groups (id, owner_id, name, folded_name, description, activity_types, lat, lng, city, visibility, currency, member_count, created_at)
              values (${id}, ${userId}, ${body.name}, ${foldText(body.name)}, ${body.description}, ${body.activityTypes}, ${body.lat}, ${body.lng}, ${body.city}, ${body.visibility}, 'GBP', 1, ${clock.now()})`);
            await db.run(sql`
              insert into memberships (group_id, user_id, role, status, joined_at)
              values (${id}, ${userId}, 'owner', 'active', ${clock.now()})`);
          }),
        async read(id) {
          const group = await ctx.db.one(sql`select * from groups where id = ${id}`);
          if (!group) throw notFound('group');
          return group;
        },
      }),
  });
}
