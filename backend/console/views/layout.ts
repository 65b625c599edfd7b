import { html } from 'hono/html';

import type { Moderator } from '../staff/service';
import { problemNotice, staffForm, type Markup } from './parts';

const SECTIONS = {
  Queue: '/console',
  Rooms: '/console/rooms',
  'Find an account': '/console/people',
  Record: '/console/record',
};

function document(title: string, body: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Saywren console</title>
        <link rel="stylesheet" href="/console/style.css" />
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

/** The link to the section that has the page's title is marked as the current one. */
export function staffPage(moderator: Moderator, title: string, content: Markup): Markup {
  const links = Object.entries(SECTIONS).map(([label, address]) => {
    const current = label === title ? 'page' : 'false';
    return html`<a href="${address}" aria-current="${current}">${label}</a>`;
  });
  const signOut = html`<button class="outline neutral">Sign out</button>`;

  return document(
    title,
    html`<header>
        <span class="wordmark">Saywren</span>
        <nav aria-label="Console">${links}</nav>
        <span class="quiet">${moderator.email}</span>
        ${staffForm(moderator, '/console/sign-out', signOut)}
      </header>
      <main class="stack">${content}</main>`
  );
}

/** One card in the middle, for someone who may not be signed in. */
export function lonePage(title: string, content: Markup): Markup {
  return document(
    title,
    html`<main class="lone">
      <div class="card stack">
        <span class="wordmark">Saywren</span>
        <h1>${title}</h1>
        ${content}
      </div>
    </main>`
  );
}

export function problemPage(message: string): Markup {
  const content = html`${problemNotice(message)} <a href="/console">Go to the queue</a>`;
  return lonePage('That did not work', content);
}
