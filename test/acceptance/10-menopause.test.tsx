import { screen } from '@testing-library/react-native';
import { listQuestions } from '../../database/questions';
import { logCycles } from '../cycle/cycleFixtures';
import { press, queryControls, renderApp } from '../support/renderApp';

const renderMenopause = () => renderApp({ profile: { lifeStage: 'menopause' } });

const getHotFlashCount = (count) => screen.getByLabelText(new RegExp(`${count},? hot flash`));

test('choosing menopause removes the prediction from Today and the calendar', async () => {
  await renderApp({ arrange: (services) => logCycles(services, [28, 28]) });
  expect(screen.getByText(/estimated 29 Jan/)).toBeOnTheScreen();

  await press('Settings', /^Profile/, /^Menopause/, 'Save', 'Back');
  expect(screen.queryByText(/estimate/i)).toBeNull();

  await press('Calendar');
  expect(queryControls(/estimate/i)).toHaveLength(0);
});

test('the hot-flash counter increments on each tap', async () => {
  await renderMenopause();

  await press(/^Add one/);
  expect(getHotFlashCount(1)).toBeOnTheScreen();

  await press(/^Add one/);
  expect(getHotFlashCount(2)).toBeOnTheScreen();
});

test('Undo takes back the last hot flash only', async () => {
  await renderMenopause();

  await press(/^Add one/, /^Add one/, 'Undo');

  expect(getHotFlashCount(1)).toBeOnTheScreen();
});

test('a hot flash can be removed in Day detail', async () => {
  await renderMenopause();

  await press(/^Add one/, 'Calendar', /^1 hot flash, 09:41/, 'Remove the hot flash at 09:41', 'Close');

  expect(screen.getByText('Nothing logged')).toBeOnTheScreen();
});

test('night sweats take two taps', async () => {
  await renderMenopause();

  await press('Sweats', 'Save', 'Journal');

  expect(screen.getByText('Night sweats')).toBeOnTheScreen();
});

test('logged bleeding is not reassured about and can become a question for a visit', async () => {
  const services = await renderMenopause();

  await press('Period', 'Spotting');
  expect(screen.getByText('New or unexpected bleeding is worth raising with a clinician')).toBeOnTheScreen();

  await press('Add to my questions', 'Save');
  expect(await services.database.read((sql) => listQuestions(sql, null))).toMatchObject([
    { text: 'Period on 12 Jan 2027: should this be looked into?' },
  ]);
});
