import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Axe finds nothing, and nothing is wider than the window. It waits out a fade. */
export async function expectAccessible(page: Page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`)
    );
    expect(findings).toEqual([]);
  }).toPass({ timeout: 20_000, intervals: [500, 5000] });

  const overflow = await page.evaluate(() => document.body.scrollWidth - window.innerWidth);
  expect(overflow, 'sideways overflow').toBeLessThanOrEqual(0);
}
