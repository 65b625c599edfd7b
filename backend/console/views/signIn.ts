import { html } from 'hono/html';

import { lonePage } from './layout';
import { hiddenFields, problemNotice, typed, type Markup } from './parts';

interface SignInState {
  email?: string;
  problem?: string;
}

export function emailPage({ email, problem }: SignInState): Markup {
  return lonePage(
    'Moderators’ console',
    html`<p class="quiet">Sign in with your staff address. We will mail you a code.</p>
      <form class="stack" method="post" action="/console/sign-in">
        <label>
          Email
          <input
            type="email"
            name="email"
            value="${email}"
            autocomplete="email"
            required
            autofocus
          />
        </label>
        ${problemNotice(problem)}
        <button class="brand">Send code</button>
      </form>`
  );
}

export function codePage({ email = '', problem }: SignInState): Markup {
  return lonePage(
    'Check your mail',
    html`<p class="quiet">If ${typed(email)} is a staff address, a code is on its way.</p>
      <form class="stack" method="post" action="/console/sign-in/code">
        ${hiddenFields({ email })}
        <label>
          Code
          <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
        </label>
        ${problemNotice(problem)}
        <button class="brand">Sign in</button>
        <button class="outline neutral" formaction="/console/sign-in" formnovalidate>
          Resend code
        </button>
      </form>
      <a href="/console/sign-in">Use another address</a>`
  );
}
