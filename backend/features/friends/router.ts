import * as z from 'zod';

import { learnerCall, router } from '@/backend/trpc';
import { idSchema } from '@/schemas/common';
import { chatPageSchema, invitationFormSchema } from '@/schemas/friends';
import { cursorSchema } from '@/schemas/paging';
import { aboutPersonSchema } from '@/schemas/safety';

import { countWaiting, listFriends, listRequests } from './friendships/lists';
import { answerRequest, relationTo, removeFriend, requestFriendship } from './friendships/service';
import { acceptInvitation, dismissInvitation, inviteFriend } from './invitations/service';
import { listInvitations } from './invitations/store';
import { listMessages } from './messages/service';

const personCall = learnerCall.input(aboutPersonSchema);
const pageCall = learnerCall.input(z.object({ cursor: cursorSchema }));
const invitationCall = learnerCall.input(z.object({ id: idSchema }));

export const friendsRouter = router({
  request: personCall.mutation(({ ctx, input }) =>
    requestFriendship(ctx.platform, ctx.learner, input.userId)
  ),

  accept: personCall.mutation(({ ctx, input }) =>
    answerRequest(ctx.platform, [ctx.learner.id, input.userId], 'accepted')
  ),

  decline: personCall.mutation(({ ctx, input }) =>
    answerRequest(ctx.platform, [ctx.learner.id, input.userId], 'declined')
  ),

  remove: personCall.mutation(({ ctx, input }) =>
    removeFriend(ctx.platform, [ctx.learner.id, input.userId])
  ),

  relation: personCall.query(({ ctx, input }) =>
    relationTo(ctx.platform, [ctx.learner.id, input.userId])
  ),

  list: pageCall.query(({ ctx: { platform, learner }, input }) =>
    listFriends(platform.db, learner.id, { ...input, now: platform.clock.now() })
  ),

  requests: pageCall.query(({ ctx, input }) =>
    listRequests(ctx.platform.db, ctx.learner.id, input.cursor)
  ),

  waiting: learnerCall.query(({ ctx }) => countWaiting(ctx.platform.db, ctx.learner.id)),
});

export const dmRouter = router({
  list: learnerCall
    .input(chatPageSchema)
    .query(({ ctx, input }) => listMessages(ctx.platform, ctx.learner.id, input)),
});

export const invitationsRouter = router({
  send: learnerCall
    .input(invitationFormSchema)
    .mutation(({ ctx, input }) => inviteFriend(ctx.platform, ctx.learner, input)),

  accept: invitationCall.mutation(({ ctx, input }) =>
    acceptInvitation(ctx.platform, ctx.learner.id, input.id)
  ),

  dismiss: invitationCall.mutation(({ ctx, input }) =>
    dismissInvitation(ctx.platform, ctx.learner.id, input.id)
  ),

  list: learnerCall.query(({ ctx: { platform, learner } }) =>
    listInvitations(platform.db, learner.id, platform.clock.now())
  ),
});
