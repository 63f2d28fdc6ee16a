import { fireEvent, screen } from '@testing-library/react-native';
import { createPill } from '../../dev/fixtures/sampleSources';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { flushUpdates, getControl, setAppTime } from '../support/renderApp';
import { renderToday } from '../support/renderToday';

test('two taps on Done complete today and leave tomorrow due', async () => {
  const services = await renderToday([createPill('2027-01-10')]);
  const doneButton = getControl('Done, Pill');

  fireEvent.press(doneButton);
  fireEvent.press(doneButton);
  await flushUpdates();

  const occurrences = await loadOccurrences(services, { startDate: '2027-01-12', endDate: '2027-01-13' });
  expect(occurrences.map(({ status }) => status)).toEqual(['done', 'due']);
  expect(screen.getByText('Done at 09:41')).toBeOnTheScreen();
  await setAppTime(services, '2027-01-13T09:00');
  expect(getControl('Done, Pill')).toBeOnTheScreen();
});
