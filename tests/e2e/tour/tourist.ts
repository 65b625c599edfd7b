import { texts } from '@/backend/platform';
import { addSampleData } from '@/dev/sampleData';
import { TEST_LOGINS } from '@/dev/testLogins';

import { expect, test as base } from '../support';

/** `page` is the sample learner's, and `tourist` drives it in the browser's own language. */
export const test = base.extend({
  async learner({ server }, provide) {
    await addSampleData(server.platform);
    await provide(await server.signIn(TEST_LOGINS.spanishLearner.email));
  },

  async tourist({ page, server, learner, locale }, provide) {
    const t = texts.getFixedT(locale);
    const friend = await server.signIn(TEST_LOGINS.englishLearner.email);
    const text = (key, values) => page.getByText(t(key, values)).filter({ visible: true });

    /** By its whole name, or by its title if it says more. */
    function control(key, { role = 'button', ...values } = {}) {
      const name = t(key, values);
      const titled = page.getByRole(role).filter({ has: page.getByText(name, { exact: true }) });
      return page.getByRole(role, { name, exact: true }).or(titled).last();
    }

    await provide({
      page,
      server,
      learner,
      friend,
      control,
      press: (key, values) => control(key, values).click(),
      fill: (key, value) => control(key, { role: 'textbox' }).fill(value),
      see: (key, values) => expect(text(key, values).first()).toBeVisible(),

      async open(address) {
        await page.goto(address);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByLabel(t('common:loading'), { exact: true })).toHaveCount(0);
      },

      /** The next page opens as this account's, or signed out. */
      async become(account) {
        await page.goto('/health');
        await page.evaluate(
          ({ token, profile }) => {
            localStorage.clear();
            if (!token) return;
            localStorage.setItem('saywren.token', token);
            localStorage.setItem('saywren.profile', JSON.stringify(profile));
          },
          { token: account?.token, profile: account?.profile }
        );
      },
    });
  },
});

/** Makes each visit in turn, and calls `inspect` wherever one stops to look. */
export async function takeTour(tourist, visits, inspect) {
  const { page, control } = tourist;
  const dialog = page.getByRole('dialog');
  const focusInDialog = page.locator('[aria-modal]:focus-within');

  for (const [route, visit] of Object.entries(visits)) {
    const look = () => inspect(route);

    /** Opens a sheet or a dialog and closes it again, by keyboard alone. */
    async function lookInto(key, values, goFurther = async () => {}) {
      const opener = control(key, values);
      await opener.press('Enter');
      await expect(dialog.getByRole('heading').first()).toBeInViewport();
      await expect(focusInDialog).toHaveCount(1);
      await look();
      await goFurther();
      await page.keyboard.press('Escape');
      await expect(dialog).toHaveCount(0);
      await expect(opener).toBeFocused();
    }

    await test.step(route, () => visit({ ...tourist, route, look, lookInto }));
  }
}

/** The visit to a screen that only needs to be seen, once this text is on it. */
export function glance(key, values) {
  return async ({ route, open, see, look }) => {
    await open(route);
    await see(key, values);
    await look();
  };
}
