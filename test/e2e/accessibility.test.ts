import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { openApp } from './support/openApp';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const RENDER_DELAY_MILLISECONDS = 400;

/** The presses that lead from each checked screen or sheet to the next. */
const STEPS = [
  ['Today'],
  ['Mood'],
  ['Close', 'Routine'],
  [/^Pill, /],
  ['Back', 'Add to your routine', /^Birth control, /, /^Pill, /, 'With a break'],
  ['Close', 'Discard', 'Calendar'],
  ['Journal'],
  ['New entry'],
  ['Back', 'Care'],
  [/^Injection sites, /],
  ['Back', /^Insights, /],
  ['Back', 'Settings'],
];

const findViolations = async (page: Page) => {
  const { violations } = await page.evaluate(() => window.axe.run('#phone', { resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
};

test('axe-core finds no serious or critical violation on the main screens, in light and dark', async () => {
  const { page, press } = await openApp({ fixture: 'insights,today-pill,today-sites' });
  await page.evaluate(axe.source);

  const violations: string[] = [];
  for (const names of STEPS) {
    await press(...names);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MILLISECONDS);
      const location = `${names.at(-1)} (${colorScheme})`;
      violations.push(...(await findViolations(page)).map((violation) => `${location} ${violation}`));
    }
  }

  expect(violations).toEqual([]);
}, 300_000);
