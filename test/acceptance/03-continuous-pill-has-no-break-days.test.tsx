import { addPill } from '../cycle/cycleFixtures';
import { press, queryControls, renderApp } from '../support/renderApp';

test('a continuous pill has a dose on every day of the calendar and no break day', async () => {
  await renderApp({ arrange: (services) => addPill(services, '2026-12-27', 'continuous') });

  await press('Calendar');
  expect(queryControls(/Break day/)).toHaveLength(0);

  for (const dayCount of [28, 31, 30]) {
    await press('Next month');
    expect(queryControls(/Break day/)).toHaveLength(0);
    expect(queryControls(/dose planned/)).toHaveLength(dayCount);
  }
});

test('a pill with a break shows its seven break days in the same calendar', async () => {
  await renderApp({ arrange: (services) => addPill(services, '2026-12-27', 'break') });

  await press('Calendar');

  expect(queryControls(/Break day/)).toHaveLength(7);
});
