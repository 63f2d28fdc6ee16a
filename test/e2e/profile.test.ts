import { openApp } from './support/openApp';

// Each test walks through the whole app.
jest.setTimeout(300_000);

const FIXTURES = 'cycle-conceive,today-pill,premium';

/** The presses that open a screen or a sheet from the tabs, and those that return. */
const VISITS = [
  [['Today'], []],
  [['Mood'], ['Close']],
  [['Routine', /^Pill, /], ['Back']],
  [['Add to your routine'], [/^(Back|Close)$/]],
  [['Calendar'], []],
  [['Previous month', /^27 December/], []],
  [['Add to this day'], ['Close']],
  [['Journal', /^Log /, 'Log other days'], ['Back']],
  [['Daily reminder'], ['Close']],
  [['New entry'], ['Back']],
  [['Care', /^Appointments/], ['Back']],
  [[/^Checkups/], ['Back']],
  [[/^Lab results/], ['Back']],
  [[/^Export for a visit/], ['Back']],
  [[/^Insights/], ['Back']],
  [['Settings', /^Notifications/], ['Back']],
  [[/^Widgets and watch/], ['Back', 'Back']],
];

const CYCLE_VISITS = [
  [['Calendar', /^Cycle history/], ['Back']],
  [[/^Fertility chart, /], ['Back']],
];

/** The text and the accessible names of all visited screens, one line each. */
const collectLines = async ({ phone, press, page }, visits) => {
  const lines = new Set<string>();
  for (const [openingPresses, closingPresses] of visits) {
    await press(...openingPresses);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
    for (const line of (await phone.ariaSnapshot()).split('\n')) lines.add(line.trim());
    await press(...closingPresses);
  }
  return [...lines];
};

test('with cycle features off, no screen shows a cycle day or an estimate, and the pack stays', async () => {
  const app = await openApp({ fixture: FIXTURES });
  await app.press('Settings', /^Profile/, 'Cycle features', 'Save', 'Back');

  const lines = await collectLines(app, VISITS);

  expect(lines.filter((line) => /cycle (day|length|history)|estimat|fertile/i.test(line))).toEqual([]);
  expect(lines).toContainEqual(expect.stringContaining('Pill pack'));
  expect(lines).toContainEqual(expect.stringContaining('Break day'));
});

test('an unusual word for bleeding replaces the usual ones on every screen', async () => {
  const app = await openApp({ fixture: FIXTURES });
  await app.press('Settings', /^Profile/, 'Your own word');
  await app.typeText('Your own word', 'Shark week <3');
  await app.press('Save', 'Back');

  const lines = await collectLines(app, [...VISITS, ...CYCLE_VISITS]);

  expect(lines.filter((line) => /\bperiod|bleed|menstru/i.test(line))).toEqual([]);
  expect(lines).toContainEqual(expect.stringContaining('Shark week <3 estimated around'));
  expect(lines).toContainEqual(expect.stringContaining('Shark week <3: Heavy'));
});
