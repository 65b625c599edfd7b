import { learnerCall, router } from '@/backend/trpc';
import { newRoomSchema, roomListSchema } from '@/schemas/rooms';

import { openGroupRoom } from './directory/service';
import { listRooms } from './directory/store';

export const roomsRouter = router({
  create: learnerCall
    .input(newRoomSchema)
    .mutation(({ ctx, input }) => openGroupRoom(ctx.platform, ctx.learner, input)),

  list: learnerCall
    .input(roomListSchema)
    .query(({ ctx, input }) => listRooms(ctx.platform.db, ctx.learner.id, input)),
});
