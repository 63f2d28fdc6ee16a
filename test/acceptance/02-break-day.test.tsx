import { screen } from '@testing-library/react-native';
import { createPill } from '../../dev/fixtures/sampleSources';
import { queryControls } from '../support/renderApp';
import { renderToday } from '../support/renderToday';

test.each([
  { startDate: '2026-12-22', breakDay: 1 },
  { startDate: '2026-12-21', breakDay: 2 },
])(
  'a 21+7 pill started on $startDate shows break day $breakDay and no due dose',
  async ({ startDate, breakDay }) => {
    await renderToday([createPill(startDate)], { now: '2027-01-12T09:41' });

    expect(screen.getByLabelText(new RegExp(`^Pill pack, Break day ${breakDay},`))).toBeOnTheScreen();
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
    expect(queryControls(/^Done/)).toEqual([]);
  },
);
