import { Hono } from 'hono';

import { closeRoom } from '../actions';
import { idInAddress } from '../inputs';
import { listOpenRooms } from '../lookups';
import type { StaffEnv } from '../staff/middleware';
import { roomsPage } from '../views/rooms';

export const roomRoutes = new Hono<StaffEnv>();

roomRoutes.get('/rooms', async (c) => {
  const { cursor, done } = c.req.query();
  const rooms = await listOpenRooms(c.get('platform').db, { cursor });
  return c.html(roomsPage(c.get('moderator'), rooms, done === 'closeRoom'));
});

roomRoutes.post('/rooms/:id/close', async (c) => {
  await closeRoom(c.get('platform'), c.get('moderator'), idInAddress(c.req));
  return c.redirect('/console/rooms?done=closeRoom', 303);
});
