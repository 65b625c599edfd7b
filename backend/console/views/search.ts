import { html } from 'hono/html';

import { asPerson } from '@/backend/features/accounts';
import type { Profile } from '@/schemas/accounts';

import { MAX_ACCOUNTS_FOUND } from '../lookups';
import type { Moderator } from '../staff/service';
import { staffPage } from './layout';
import { emptyState, personCell, table, tag, time, typed, type Markup } from './parts';
import { statusTags } from './tags';

function results(found: Profile[]): Markup {
  if (found.length === 0) {
    return emptyState('No account found', 'An address must be whole. Of a name, type the start.');
  }

  const rows = found.map((profile) => [
    personCell(asPerson(profile)),
    typed(profile.email),
    statusTags({ ...profile, ...asPerson(profile) }, tag('brand', 'Active')),
    time(new Date(profile.createdAt)),
  ]);
  const cutShort = html`<p class="quiet">
    These are the first ${MAX_ACCOUNTS_FOUND}. Type more of the name.
  </p>`;
  return html`${table(['Person', 'Email', 'Status', 'Joined'], rows)}
  ${found.length === MAX_ACCOUNTS_FOUND && cutShort}`;
}

export function searchPage(moderator: Moderator, query: string, found?: Profile[]): Markup {
  return staffPage(
    moderator,
    'Find an account',
    html`<h1>Find an account</h1>
      <form class="search" role="search" action="/console/people">
        <label>
          Email, account id or name
          <input type="search" name="q" value="${query}" required autofocus />
        </label>
        <button class="brand">Find</button>
      </form>
      ${found && results(found)}`
  );
}
