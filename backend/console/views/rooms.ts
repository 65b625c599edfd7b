import { html } from 'hono/html';

import { texts } from '@/backend/platform';
import type { Page } from '@/schemas/paging';

import type { OpenRoom } from '../lookups';
import type { Moderator } from '../staff/service';
import { staffPage } from './layout';
import {
  doneNotice,
  emptyState,
  nextPageLink,
  personLink,
  staffForm,
  table,
  typed,
  type Markup,
} from './parts';
import { WHAT_WAS_DONE } from './record';

function closeControl(moderator: Moderator, { id }: OpenRoom): Markup {
  const confirm = html`<button class="danger">Send everyone out</button>`;
  return html`<details class="danger">
    <summary>Close room</summary>
    ${staffForm(moderator, `/console/rooms/${id}/close`, confirm)}
  </details>`;
}

export function roomTable(moderator: Moderator, rooms: OpenRoom[]): Markup {
  const rows = rooms.map((room) => [
    typed(room.topic ?? 'No topic'),
    `${texts.t(`common:languages.${room.lang}`)} ${room.level}`,
    personLink(room.host),
    room.seatsTaken,
    closeControl(moderator, room),
  ]);
  return table(['Topic', 'Language', 'Host', 'People', 'Action'], rows);
}

export function roomsPage(
  moderator: Moderator,
  { items, nextCursor }: Page<OpenRoom>,
  hasJustClosedOne: boolean
): Markup {
  const nothingOpen = emptyState('No open rooms', 'A discussion room is listed until it closes.');
  return staffPage(
    moderator,
    'Rooms',
    html`${hasJustClosedOne && doneNotice(WHAT_WAS_DONE.closeRoom)}
      <h1>Rooms</h1>
      <p class="quiet">
        Open discussion rooms, newest first. Staff cannot listen in or read along.
      </p>
      ${items.length > 0 ? roomTable(moderator, items) : nothingOpen}
      ${nextPageLink('Older rooms', '/console/rooms?cursor=', nextCursor)}`
  );
}
