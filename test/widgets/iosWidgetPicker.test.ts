import { PICKER_DURATION_MILLISECONDS } from '../../constants/widgets';
import { applyQueuedActions } from '../../services/actions/applyQueuedActions';
import { advanceClock } from '../support/advanceClock';
import { HOME_FAMILIES, setUpIosWidget } from './support/setUpIosWidget';
import { loadJournalEntries } from './support/setUpWidgets';

describe.each(HOME_FAMILIES)('mood and pain in %s', (widgetFamily) => {
  const pressEachLevel = async (pickerLabel, levelLabels) => {
    const { services, widget } = await setUpIosWidget({ widgetFamily, style: 'detailed' });
    for (const levelLabel of levelLabels) {
      await widget.press(pickerLabel, levelLabel);
      advanceClock(services, 60_000);
    }
    await applyQueuedActions(services);
    return (await loadJournalEntries(services)).sort((first, second) => first.createdAt - second.createdAt);
  };

  test('each mood button stores its level', async () => {
    const entries = await pressEachLevel('Mood', ['Awful', 'Low', 'Okay', 'Good', 'Great']);

    expect(entries.map(({ mood }) => mood)).toEqual([1, 2, 3, 4, 5]);
  });

  test('each pain button stores its level, including 0', async () => {
    const levels = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

    const entries = await pressEachLevel(
      'Pain',
      levels.map((level) => `${level} of 10`),
    );

    expect(entries.map(({ pain }) => pain)).toEqual(levels);
  });

  test('a level is confirmed at once', async () => {
    const { widget } = await setUpIosWidget({ widgetFamily });

    await widget.press('Level', '3 of 10');

    expect((await widget.render()).texts).toEqual(['Saved', '3 of 10']);
  });

  test('a level pressed twice on one frame is queued once', async () => {
    const { services, widget } = await setUpIosWidget({ widgetFamily });
    await widget.press('Check in');
    const frame = await widget.render();

    await frame.press('Good');
    await frame.press('Good');

    expect(await services.actionQueue.list()).toHaveLength(1);
  });

  test('Close returns to the summary', async () => {
    const { widget } = await setUpIosWidget({ widgetFamily });

    await widget.press('Check in', 'Close');

    expect((await widget.render()).buttonLabels).toContain('Done');
  });

  test('an unused picker closes by itself', async () => {
    const { services, widget } = await setUpIosWidget({ widgetFamily });

    await widget.press('Level');
    advanceClock(services, PICKER_DURATION_MILLISECONDS);

    expect((await widget.render()).buttonLabels).toContain('Done');
  });
});
