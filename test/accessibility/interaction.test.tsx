import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { createPill } from '../../dev/fixtures/sampleSources';
import {
  advanceTimers,
  getControl,
  press,
  queryControls,
  renderApp,
  runInApp,
  typeText,
} from '../support/renderApp';
import { renderToday } from '../support/renderToday';

const renderWithPill = () => renderToday([createPill('2027-01-12')]);

describe('announcements', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => announce.mockClear());

  test('Done is announced', async () => {
    await renderWithPill();

    await press('Done, Pill');

    expect(announce).toHaveBeenLastCalledWith('Marked as done');
  });

  test('Undo is announced', async () => {
    await renderWithPill();

    await press('Done, Pill', 'Undo');

    expect(announce).toHaveBeenLastCalledWith('Undone');
  });

  test('a failed write is announced', async () => {
    const { database } = await renderWithPill();
    jest.spyOn(database, 'write').mockRejectedValue(new Error('database or disk is full'));

    await press('Done, Pill');

    expect(announce).toHaveBeenLastCalledWith(expect.stringContaining('out of storage'));
  });

  test('a failed load is announced', async () => {
    const { database } = await renderApp();
    jest.spyOn(database, 'read').mockRejectedValue(new Error('disk I/O error'));

    await press('Routine');

    expect(announce).toHaveBeenLastCalledWith('This couldn’t be loaded');
  });

  test('the next step of a form is announced', async () => {
    await renderApp({ profile: null });

    await press('Get started', 'Next');

    expect(announce).toHaveBeenLastCalledWith('Step 2 of 4');
  });

  test('the error of a field is announced', async () => {
    await renderApp();

    await press('Care', 'Add a question', 'Save');

    expect(announce).toHaveBeenLastCalledWith(screen.getByRole('alert').props.children);
  });
});

describe('the focus of a sheet', () => {
  /** The props of the element that has the screen reader's focus, once the sheet has stopped moving. */
  const getFocusedProps = async ({ device }) => {
    await advanceTimers(1000);
    return device.getFocusedElement().props;
  };

  test('moves to its title', async () => {
    const services = await renderApp();

    await press('Mood');

    expect(await getFocusedProps(services)).toMatchObject({ role: 'heading', 'aria-label': 'How are you?' });
  });

  test('cannot reach the screen behind it', async () => {
    await renderApp();

    await press('Mood');

    expect(queryControls('Settings')).toEqual([]);
  });

  test('cannot reach the sheet behind it', async () => {
    await renderApp();

    await press('Mood', 'Good', 'Close');

    expect(getControl('Keep editing')).toBeOnTheScreen();
    expect(queryControls('Good')).toEqual([]);
  });

  test('returns to the control that opened it', async () => {
    const services = await renderApp();

    await press('Mood', 'Close');

    expect((await getFocusedProps(services)).accessibilityLabel).toBe('Mood');
  });

  test('returns to that control after a discard question', async () => {
    const services = await renderApp();

    await press('Mood', 'Good', 'Close', 'Discard');

    expect((await getFocusedProps(services)).accessibilityLabel).toBe('Mood');
  });
});

// `npm run test:android` runs these.
if (Platform.OS === 'android') {
  describe("Android's Back", () => {
    const pressBack = () => runInApp(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('leaves a screen', async () => {
      await renderApp();
      await press('Settings');

      await pressBack();

      expect(getControl('Today')).toBeSelected();
    });

    test('closes a sheet and stays on its screen', async () => {
      await renderApp();
      await press('Care', 'Add a question');

      await pressBack();

      expect(getControl('Care')).toBeSelected();
    });

    test('asks before it closes a sheet with input, and a second Back keeps the input', async () => {
      await renderApp();
      await press('Mood', 'Good');

      await pressBack();
      expect(getControl('Discard')).toBeOnTheScreen();
      await pressBack();

      expect(getControl('Good')).toBeChecked();
    });

    test('returns to the previous step of a form, with its answer', async () => {
      await renderApp();
      await press('Add a method', /^Birth control, /, /^Pill, /, 'Continuous', 'Next');

      await pressBack();

      expect(getControl('Continuous')).toBeChecked();
    });

    test('returns to the previous step of onboarding', async () => {
      await renderApp({ profile: null });
      await press('Get started');

      await pressBack();

      expect(getControl('Get started')).toBeOnTheScreen();
    });

    test('asks before it leaves a form with typed text', async () => {
      await renderApp();
      await press('Journal', 'New entry');
      await typeText('Note', 'Slept well');

      await pressBack();
      await press('Keep editing');

      expect(screen.getByDisplayValue('Slept well')).toBeOnTheScreen();
    });
  });
}
