import { html } from 'hono/html';

import type { RecordEntry } from '@/backend/features/safety';
import type { Page } from '@/schemas/paging';

import type { Moderator } from '../staff/service';
import { staffPage } from './layout';
import { emptyState, nextPageLink, personLink, table, time, typed, type Markup } from './parts';

export const WHAT_WAS_DONE: Record<RecordEntry['kind'], string> = {
  autoMute: 'Muted after reports by three people',
  carryOver: 'Standing carried over from a deleted account',
  dismiss: 'Reports dismissed',
  unmute: 'Mute lifted',
  suspend: 'Account suspended',
  reinstate: 'Account reinstated',
  resetName: 'Name reset',
  resetAvatar: 'Avatar reset',
  grantPack: 'Pack granted',
  delete: 'Account deleted',
  closeRoom: 'Room closed',
};

export function recordList({ items, nextCursor }: Page<RecordEntry>, personId?: string): Markup {
  if (items.length === 0) return emptyState('No actions yet', 'Each one will be listed here.');

  const rows = items.map(({ at, kind, note, subject, moderatorEmail }) => [
    html`${WHAT_WAS_DONE[kind]} ${note && html`<p class="quiet">${typed(note)}</p>`}`,
    personLink(subject),
    moderatorEmail ?? 'Automatic',
    time(at),
  ]);
  const query = new URLSearchParams({ ...(personId && { personId }), beforeSeq: '' });
  return html`${table(['Action', 'Person', 'By', 'When'], rows)}
  ${nextPageLink('Older actions', `/console/record?${query}`, nextCursor)}`;
}

export function recordPage(
  moderator: Moderator,
  entries: Page<RecordEntry>,
  personId?: string
): Markup {
  return staffPage(
    moderator,
    'Record',
    html`<h1>Record</h1>
      <p class="quiet">What was done, newest first. Nobody can edit it.</p>
      ${recordList(entries, personId)}`
  );
}
