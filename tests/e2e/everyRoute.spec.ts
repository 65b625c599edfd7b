import { readdirSync } from 'node:fs';

import { test as withoutServer } from '@playwright/test';

import { expect, expectAccessible } from './support';
import { ACCOUNT_VISITS } from './tour/accountVisits';
import { PEOPLE_VISITS } from './tour/peopleVisits';
import { findTextFaults } from './tour/textFaults';
import { takeTour, test } from './tour/tourist';
import { TUTOR_VISITS } from './tour/tutorVisits';

const TOURS = { tutor: TUTOR_VISITS, people: PEOPLE_VISITS, account: ACCOUNT_VISITS };
const READERS = [
  { locale: 'en', textScale: 2 },
  { locale: 'de', textScale: 1 },
  { locale: 'hi', textScale: 1 },
];

test.use({
  viewport: { width: 320, height: 640 },
  permissions: ['microphone'],
  reducedMotion: 'reduce',
});

withoutServer('every route has a visit', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\([\w-]+\)|(\/index)?\.tsx$/g, '') || '/');

  expect(Object.values(TOURS).flatMap(Object.keys).sort()).toEqual(routes.sort());
});

for (const { locale, textScale } of READERS) {
  test.describe(`at 320 wide, in ${locale}, with text at ${textScale * 100}%`, () => {
    test.use({ locale });

    for (const [name, visits] of Object.entries(TOURS)) {
      test(`the ${name} screens are whole and accessible`, async ({ page, tourist, faults }) => {
        test.slow();
        const devtools = await page.context().newCDPSession(page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
        // At large sizes, a name or an email address can be wider than the screen.
        const mayBreakWords = textScale > 1;
        page.on('response', (response) => {
          if (response.status() >= 400) faults.push(`${response.status()}: ${response.url()}`);
        });

        await takeTour(tourist, visits, async () => {
          await expect(page.locator('html')).toHaveAttribute('lang', locale);
          await expectAccessible(page);
          await expect.poll(() => findTextFaults(page, { mayBreakWords })).toEqual([]);
        });
      });
    }
  });
}
