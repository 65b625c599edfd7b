import { html } from 'hono/html';

import { asPerson } from '@/backend/features/accounts';
import type { CaseFile } from '@/backend/features/safety';

import type { PersonAction } from '../actions';
import type { Form } from '../inputs';
import type { Dossier } from '../lookups';
import type { Moderator } from '../staff/service';
import { actionForms } from './actionForms';
import { staffPage } from './layout';
import { avatar, doneNotice, nameOf, problemNotice, tag, time, typed, type Markup } from './parts';
import { recordList, WHAT_WAS_DONE } from './record';
import { reportList } from './reports';
import { roomTable } from './rooms';
import { statusTags } from './tags';

interface PersonPageProps {
  moderator: Moderator;
  dossier: Dossier;
  done?: PersonAction;
  refused?: { form: Form; message: string };
}

function fact(name: string, value: Markup): Markup {
  return html`<dt>${name}</dt>
    <dd>${value}</dd>`;
}

function profileCard({ profile, standing }: CaseFile): Markup {
  const { id, email, interests, createdAt } = profile;
  const person = asPerson(profile);
  const reason = standing?.suspensionReason;

  return html`<div class="card profile">
    ${avatar(person)}
    <div class="stack">
      <div class="row">
        <h1>${typed(nameOf(person))}</h1>
        ${statusTags({ ...person, ...standing }, tag('brand', 'Active'))}
      </div>
      <dl>
        ${reason && fact('Suspended for', typed(reason))} ${email && fact('Email', typed(email))}
        ${interests.length > 0 && fact('Interests', typed(interests.join(', ')))}
        ${fact('Joined', time(new Date(createdAt)))} ${fact('Account id', typed(id))}
      </dl>
    </div>
  </div>`;
}

function section(title: string, content: Markup): Markup {
  return html`<section class="stack">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function personPage({ moderator, dossier, done, refused }: PersonPageProps): Markup {
  const { file, record, hostedRooms } = dossier;
  const forms = actionForms(moderator, file, refused?.form);
  const rooms = hostedRooms.items;

  // The title has no name in it, since a browser's history would keep that.
  return staffPage(
    moderator,
    'Account',
    html`${done && doneNotice(WHAT_WAS_DONE[done])} ${problemNotice(refused?.message)}
      ${profileCard(file)}
      <div class="columns">
        <div class="stack">
          ${section('Reports', reportList(dossier))}
          ${rooms.length > 0 && section('Rooms they host', roomTable(moderator, rooms))}
          ${section('Past actions', recordList(record, file.profile.id))}
        </div>
        ${forms.length > 0 && section('Actions', html`<div class="card actions">${forms}</div>`)}
      </div>`
  );
}
