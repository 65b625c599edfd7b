import { html } from 'hono/html';

import type { QueuedCase } from '@/backend/features/safety';
import type { Page } from '@/schemas/paging';

import type { Moderator } from '../staff/service';
import { staffPage } from './layout';
import { emptyState, nextPageLink, personCell, table, tag, time, type Markup } from './parts';
import { reasonTags, statusTags } from './tags';

function queueTable(cases: QueuedCase[]): Markup {
  if (cases.length === 0) {
    return emptyState('Nothing to review', 'New reports appear here when you reload the page.');
  }

  const rows = cases.map(({ person, isMuted, ...summary }) => [
    personCell(person),
    statusTags({ ...person, isMuted }, tag('info', 'Reported')),
    reasonTags(summary.reasons),
    summary.reportCount,
    summary.reporterCount,
    time(summary.openedAt),
  ]);
  return table(['Person', 'Status', 'Reasons', 'Reports', 'Reporters', 'Waiting since'], rows);
}

export function queuePage(moderator: Moderator, { items, nextCursor }: Page<QueuedCase>): Markup {
  return staffPage(
    moderator,
    'Queue',
    html`<h1>Queue</h1>
      <p class="quiet">Auto-muted people come first, then whoever has waited longest.</p>
      ${queueTable(items)} ${nextPageLink('Next page', '/console?after=', nextCursor)}`
  );
}
