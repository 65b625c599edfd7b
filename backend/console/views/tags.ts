import { html } from 'hono/html';

import { texts } from '@/backend/platform';
import type { ReportReason } from '@/schemas/safety';

import { tag, type Markup } from './parts';

const GRAVE_REASONS: ReportReason[] = ['threat', 'underage'];

export function reasonLabel(reason: ReportReason): string {
  return texts.t(`safety:report.reasons.${reason}`);
}

export function reasonTags(reasons: ReportReason[]): Markup {
  const tags = reasons.map((reason) =>
    tag(GRAVE_REASONS.includes(reason) ? 'danger' : 'neutral', reasonLabel(reason))
  );
  return html`<span class="row">${tags}</span>`;
}

interface Status {
  isDeleted: boolean;
  isMuted?: boolean;
  suspensionReason?: string | null;
}

export function statusTags(
  { isDeleted, isMuted, suspensionReason }: Status,
  otherwise: Markup
): Markup {
  const tags = [
    isDeleted && tag('neutral', 'Deleted'),
    suspensionReason && tag('danger', 'Suspended'),
    isMuted && tag('warning', 'Auto-muted'),
  ].filter(Boolean);
  return html`<span class="row">${tags.length > 0 ? tags : otherwise}</span>`;
}
