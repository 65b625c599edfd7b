import { html } from 'hono/html';

import type { Tone } from '@/config/theme';
import type { Person } from '@/schemas/accounts';

import type { Moderator } from '../staff/service';

/** Made by the `html` tag, which escapes every text that is put into it. */
export type Markup = ReturnType<typeof html>;
type Content = Markup | string | number | false | undefined | Content[];

const UTC_TIME = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export function time(at: Date): Markup {
  return html`<time datetime="${at.toISOString()}">${UTC_TIME.format(at)} UTC</time>`;
}

/** Someone's own words: line breaks stay, and their direction cannot turn the text around them. */
export function typed(text: string): Markup {
  return html`<bdi>${text}</bdi>`;
}

export function tag(tone: Tone, label: string): Markup {
  return html`<span class="tag ${tone}">${label}</span>`;
}

export function problemNotice(message: string | undefined): Content {
  return message && html`<p class="notice danger" role="alert">${message}</p>`;
}

export function doneNotice(message: string): Markup {
  return html`<p class="notice brand" role="status">
    ${message}. <a href="/console">Back to the queue</a>
  </p>`;
}

export function emptyState(title: string, message: string): Markup {
  return html`<div class="card empty">
    <strong>${title}</strong>
    <p class="quiet">${message}</p>
  </div>`;
}

export function table(headings: string[], rows: Content[][]): Markup {
  const cell = (content: Content) => html`<td>${content}</td>`;
  const row = (cells: Content[]) =>
    html`<tr>
      ${cells.map(cell)}
    </tr>`;
  return html`<div class="card flush">
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(row)}
      </tbody>
    </table>
  </div>`;
}

/** `address` ends where the cursor goes. */
export function nextPageLink(label: string, address: string, cursor: string | null): Content {
  if (cursor === null) return undefined;
  return html`<a class="more" href="${address}${encodeURIComponent(cursor)}">${label}</a>`;
}

export function hiddenFields(fields: Record<string, string | number>): Markup[] {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`
  );
}

export function staffForm({ formToken }: Moderator, address: string, content: Content): Markup {
  return html`<form method="post" action="${address}">
    ${hiddenFields({ formToken })} ${content}
  </form>`;
}

export function nameOf({ displayName, isDeleted }: Person): string {
  return isDeleted ? 'Deleted user' : displayName || 'No name yet';
}

export function avatar({ avatarUrl, displayName }: Person): Markup {
  if (avatarUrl) return html`<img class="avatar" src="${avatarUrl}" alt="" />`;
  const [initial = '?'] = displayName.toUpperCase();
  return html`<span class="avatar brand" aria-hidden="true">${initial}</span>`;
}

export function personLink(person: Person): Markup {
  return html`<a href="/console/people/${person.id}">${typed(nameOf(person))}</a>`;
}

export function personCell(person: Person): Markup {
  return html`<span class="person">${avatar(person)} ${personLink(person)}</span>`;
}
