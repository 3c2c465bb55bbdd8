import { profileChanges } from '#core/schemas/accounts.js';
import { groupChanges, memberChanges } from '#core/schemas/groups.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { userReply } from '../accounts/users.js';
import { memberReply } from '../groups/members.js';
import { getGroup, groupDetail } from '../groups/read.js';
import { deleteGroup, editGroup } from './changeGroup.js';
import { changeMember } from './changeMember.js';
import { changeProfile } from './changeProfile.js';
import { deleteAccount } from './deleteAccount.js';
import { leaveGroup } from './departure.js';

const params = ids('id');

/** Changes to a group, a membership or an account, which reach all that the people have there. */
export function lifecycle(app, ctx) {
  app.patch('/groups/:id', {
    schema: { summary: 'Edit a group', params, body: groupChanges, response: { 200: groupDetail } },
    async handler({ params, userId, body }) {
      await editGroup(ctx, { groupId: params.id, userId }, body);
      return getGroup(ctx, params.id, userId);
    },
  });

  app.delete('/groups/:id', {
    schema: {
      summary: 'Delete a group, cancelling all that is upcoming',
      params,
      response: { 204: noContent },
    },
    handler: withNoContent(({ params, userId }) =>
      deleteGroup(ctx, { groupId: params.id, userId }),
    ),
  });

  app.delete('/groups/:id/membership', {
    schema: {
      summary: 'Leave a group, or withdraw my request',
      params,
      response: { 204: noContent },
    },
    handler: withNoContent(({ params, userId }) => leaveGroup(ctx, { groupId: params.id, userId })),
  });

  app.patch('/groups/:id/members/:userId', {
    schema: {
      summary: 'Change someone’s role, or approve, decline, remove or let them back',
      params: ids('id', 'userId'),
      body: memberChanges,
      response: { 200: memberReply },
    },
    handler: ({ params, userId, body }) =>
      changeMember(ctx, { groupId: params.id, userId: params.userId, actorId: userId }, body),
  });

  app.patch('/me', {
    schema: { summary: 'Change my profile', body: profileChanges, response: { 200: userReply } },
    handler: ({ userId, body }) => changeProfile(ctx, userId, body),
  });

  app.delete('/account', {
    schema: { summary: 'Delete my account', response: { 204: noContent } },
    handler: withNoContent(({ userId }) => deleteAccount(ctx, userId)),
  });
}
