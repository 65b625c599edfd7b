import { html } from 'hono/html';

import type { FiledReport } from '@/backend/features/safety';

import type { Dossier } from '../lookups';
import { emptyState, nextPageLink, personLink, tag, time, typed, type Markup } from './parts';
import { reasonLabel } from './tags';

type ReportedRoom = Dossier['reportedRooms'][number];

function place({ type, topic }: ReportedRoom): Markup {
  if (type === 'one_on_one') return html`in a 1:1 room`;
  return topic === null ? html`in a discussion room` : html`in the room “${typed(topic)}”`;
}

// By role and not by name, which either of the two could change to the other's.
function evidenceOf({ evidence, reporterId, reviewedAt }: FiledReport): Markup {
  if (evidence.length === 0) {
    return html`<p class="quiet">No messages between the two. Calls are never recorded.</p>`;
  }

  const lines = evidence.map(({ senderId, text, sentAt }) => {
    const isReporters = senderId === reporterId;
    return html`<li class="${isReporters ? 'reporter info' : 'neutral'}">
      <small>${isReporters ? 'Reporter' : 'Reported person'} · ${time(new Date(sentAt))}</small>
      ${typed(text)}
    </li>`;
  });
  return html`<details ${reviewedAt === null && 'open'}>
    <summary>Messages between the two (${evidence.length})</summary>
    <ol class="evidence">
      ${lines}
    </ol>
  </details>`;
}

function reportCard(report: FiledReport, room: ReportedRoom | undefined): Markup {
  const { reason, reviewedAt, reporter, createdAt, note } = report;
  return html`<article class="card stack">
    <div class="row">
      <h3>${reasonLabel(reason)}</h3>
      ${reviewedAt ? tag('neutral', 'Reviewed') : tag('info', 'Open')}
    </div>
    <p class="quiet">From ${personLink(reporter)} ${room && place(room)} · ${time(createdAt)}</p>
    ${note && html`<blockquote>${typed(note)}</blockquote>`} ${evidenceOf(report)}
  </article>`;
}

export function reportList({ reports: { items, nextCursor }, reportedRooms }: Dossier): Markup {
  if (items.length === 0) return emptyState('No reports', 'There is nothing here to review.');

  const roomOf = ({ roomId }: FiledReport) => reportedRooms.find(({ id }) => id === roomId);
  return html`${items.map((report) => reportCard(report, roomOf(report)))}
  ${nextPageLink('Older reports', '?beforeSeq=', nextCursor)}`;
}
