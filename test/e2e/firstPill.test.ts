import { openApp } from './support/openApp';

test('a new user adds a pill, is reminded, taps Done, and it is still done after a reload', async () => {
  const { page, press, pickDateTime, waitForText, errors } = await openApp({
    width: 1000,
    now: '2027-01-12T07:00',
  });
  const pendingNotification = page.getByRole('group', { name: 'Pending notification' }).first();
  const shownNotification = page.getByRole('group', { name: 'Shown notification' });
  await press('Get started', 'Skip', 'Skip', 'Skip', 'Not now');
  await press('Add a method', /^Birth control,/, /^Pill,/, 'With a break', 'Next');
  await pickDateTime('First day of this pack', '2027-01-12');
  await press('Next', 'Save');

  await pendingNotification.getByRole('button', { name: 'Fire' }).click();
  expect(await shownNotification.textContent()).toContain('Time for your reminder');
  await shownNotification.getByRole('button', { name: 'Done' }).click();
  await waitForText('Done at 08:00');
  await page.reload();

  await waitForText('Done at 08:00');
  expect(errors).toEqual([]);
});
