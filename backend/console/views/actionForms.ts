import { html } from 'hono/html';

import type { CaseFile } from '@/backend/features/safety';
import type { Tone } from '@/config/theme';
import { DELETE_CONFIRMATION } from '@/schemas/accounts';
import { SUSPENSION_REASON_MAX } from '@/schemas/safety';

import { actionsOpenFor, type PersonAction } from '../actions';
import type { Form } from '../inputs';
import type { Moderator } from '../staff/service';
import { hiddenFields, staffForm, type Markup } from './parts';

interface ActionLook {
  label: string;
  tone: Tone;
  effect: string;
  field?: (typedBefore: Form) => Markup;
}

const LOOKS: Record<PersonAction, ActionLook> = {
  dismiss: {
    label: 'Dismiss',
    tone: 'brand',
    effect: 'Closes the open reports, tells the reporters, and lifts the mute that they caused.',
  },
  unmute: {
    label: 'Unmute',
    tone: 'brand',
    effect: 'Lets them speak and write to people again. The reports stay open.',
  },
  suspend: {
    label: 'Suspend',
    tone: 'danger',
    effect: 'Ends their calls at once and closes the open reports. They will see your reason.',
    field: ({ reason }) =>
      html`<label>
        Reason, up to ${SUSPENSION_REASON_MAX} characters
        <textarea name="reason" rows="3" required>${reason}</textarea>
      </label>`,
  },
  reinstate: {
    label: 'Reinstate',
    tone: 'brand',
    effect: 'Lifts the suspension.',
  },
  resetName: {
    label: 'Reset name',
    tone: 'brand',
    effect: 'Replaces their name with a neutral one. They can choose another.',
  },
  resetAvatar: {
    label: 'Reset avatar',
    tone: 'brand',
    effect: 'Removes their picture for good. They can choose another.',
  },
  grantPack: {
    label: 'Grant a pack',
    tone: 'brand',
    effect: 'Gives them one Instant Session free of charge, valid from now.',
  },
  delete: {
    label: 'Delete account',
    tone: 'danger',
    effect: 'Only at the request of its owner. It cannot be undone, and cancels no subscription.',
    field: () =>
      html`<label>
        Type ${DELETE_CONFIRMATION} to confirm
        <input name="confirmation" autocomplete="off" required />
      </label>`,
  },
};

/** Each action opens to say what it does, so that none happens on a single stray click. */
export function actionForms(
  moderator: Moderator,
  file: CaseFile,
  refusedForm: Form = {}
): Markup[] {
  const { profile, lastActionSeq, openCase } = file;
  const seen = { lastActionSeq, lastReportSeq: openCase?.lastReportSeq ?? 0 };

  return actionsOpenFor(file).map((kind) => {
    const { label, tone, effect, field } = LOOKS[kind];
    const content = html`<div class="stack">
      <p class="quiet">${effect}</p>
      ${hiddenFields({ kind, ...seen })} ${field?.(refusedForm)}
      <button>${label}</button>
    </div>`;

    return html`<details class="${tone}" name="action" ${refusedForm.kind === kind && 'open'}>
      <summary>${label}</summary>
      ${staffForm(moderator, `/console/people/${profile.id}`, content)}
    </details>`;
  });
}
