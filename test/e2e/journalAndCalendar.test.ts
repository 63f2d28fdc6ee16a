import { openApp } from './support/openApp';

const dragHorizontally = async (page, { x, y }, distance) => {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 8 });
  await page.mouse.up();
};

test('a swipe changes the month and selects no day under the finger', async () => {
  const app = await openApp({ fixture: 'cycle' });
  await app.press('Calendar');
  const cell = await app.getControl(/^16 January/).boundingBox();

  await dragHorizontally(app.page, { x: cell.x + 20, y: cell.y + 20 }, -160);

  await app.waitForText(/Monday,? 1 February/);
  expect(app.errors).toEqual([]);
});

test('dragging the pain slider in the sheet records its value', async () => {
  const app = await openApp({ fixture: 'empty' });
  await app.press('Pain', 'Okay');
  const slider = await app.phone.getByRole('slider', { name: 'Pain' }).boundingBox();

  await dragHorizontally(app.page, { x: slider.x + 10, y: slider.y + slider.height / 2 }, slider.width);
  await app.press('Save', 'Journal');

  await app.waitForText('Mood okay · Pain 10');
  expect(app.errors).toEqual([]);
});

test('a journal of 20,000 entries loads earlier days on scroll and mounts few cards', async () => {
  const app = await openApp({ fixture: 'journal-20000' });
  await app.press('Journal');
  await app.waitForText('Yesterday');
  await app.page.mouse.move(200, 500);

  const earlierHeading = app.phone.getByRole('heading', { name: /November 2026/ });
  while ((await earlierHeading.count()) === 0) await app.page.mouse.wheel(0, 800);

  expect(await app.phone.getByRole('button', { name: /\d\d:\d\d/ }).count()).toBeLessThan(150);
});
