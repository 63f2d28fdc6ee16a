import { fireEvent, screen } from '@testing-library/react-native';
import { loadLabReports, saveLabResults } from '../../services/care/labs';
import { updateProfile } from '../../services/profile';
import { ScanError } from '../../utils/ScanError';
import { activatePremium } from '../support/activatePremium';
import { addCyclesWithHeadaches } from '../insights/insightRecords';
import { pickDateTime, press, queryControls, renderApp, runInApp, typeText } from '../support/renderApp';

const SUBSCRIBE = 'Subscribe for €2.99 a month';

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

const renderWithPremium = (arrange = async (_services) => {}) =>
  renderApp({
    arrange: async (services) => {
      await activatePremium(services);
      await arrange(services);
    },
  });

describe('billing', () => {
  const openPremium = async (state) => {
    const services = await renderApp({ arrange: async ({ billing }) => billing.setState(state) });
    await press('Settings', /^Premium/);
    return services;
  };

  test('subscribing from an upsell unlocks its feature', async () => {
    await renderApp();

    await press('Care', /^Insights/, 'See Premium', SUBSCRIBE, 'Back');

    expectText('Trends');
  });

  test('an active subscription shows its renewal and opens the store to manage it', async () => {
    const { billing } = await openPremium('active');

    await press('Manage subscription');

    expectText('It renews on 11 Feb 2027.');
    expect(billing.getManagementOpenCount()).toBe(1);
  });

  test('a cancelled subscription shows its last day', async () => {
    await openPremium('cancelled');

    expectText('It stays on until 11 Feb 2027.');
  });

  test('a pending purchase waits, and starts Premium when the store approves it', async () => {
    const { billing } = await openPremium('free');
    billing.setPurchaseAnswer('defer');

    await press(SUBSCRIBE);
    expectText('Waiting for the store');
    await runInApp(() => billing.announceState('active'));

    expectText('Premium is on');
  });

  test('closing the purchase sheet shows no error', async () => {
    const { billing } = await openPremium('free');
    billing.setPurchaseAnswer('dismiss');

    await press(SUBSCRIBE);

    expect(screen.queryByText(/didn’t/)).toBeNull();
    expect(queryControls(SUBSCRIBE)).toHaveLength(1);
  });

  test('a declined payment says so', async () => {
    const { billing } = await openPremium('free');
    billing.setPurchaseAnswer('decline');

    await press(SUBSCRIBE);

    expectText(/The purchase didn’t go through/);
  });

  test('a failing store shows no price until a retry succeeds', async () => {
    const { billing } = await openPremium('failing');
    expectText(/The store can’t be reached/);

    billing.setState('free');
    await press('Try again');

    expect(queryControls(SUBSCRIBE)).toHaveLength(1);
  });

  test('restoring finds a subscription made on another phone', async () => {
    const { billing } = await openPremium('free');
    billing.setState('active');

    await press('Restore purchase');

    expectText('Premium is on');
  });

  test('a lapse turns insights into the upsell', async () => {
    const { billing } = await renderWithPremium();
    await press('Care', /^Insights/);

    await runInApp(() => billing.announceState('lapsed'));

    expectText('Premium has ended');
    expect(screen.queryByText('Trends')).toBeNull();
  });
});

describe('insights', () => {
  test('a pattern is stated with its count', async () => {
    await renderWithPremium(addCyclesWithHeadaches);

    await press('Care', /^Insights/);

    expectText('Usually 27 to 31 days');
    expectText('Most often in the 2 days before a new cycle, in 6 of 6 cycles');
  });

  test('with cycle features off, no text names a cycle', async () => {
    await renderWithPremium(async (services) => {
      await addCyclesWithHeadaches(services);
      await updateProfile(services, { cycleFeatures: false });
    });

    await press('Care', /^Insights/);

    expectText('Appears after 7 more days with a mood.');
    expect(screen.queryByText(/cycle/i)).toBeNull();
  });

  test('a lab chart speaks its values, shows one on touch and lists what it cannot read', async () => {
    await renderWithPremium(async (services) => {
      for (const [date, value] of [
        ['2026-09-01', '71'],
        ['2026-11-02', '<5'],
        ['2027-01-04', '164'],
      ]) {
        await saveLabResults(services, {
          date,
          drawTime: null,
          rows: [{ test: 'Estradiol', value, unit: 'pg/mL', range: '' }],
        });
      }
    });
    await press('Care', /^Insights/);
    const chart = screen.getByLabelText(/^Estradiol · pg\/mL\. 71 on 1 Sept? 2026\. 164 on 4 Jan$/);

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0, locationY: 0 } });

    expectText(/^71 on 1 Sept? 2026$/);
    expectText('Not one clear number, so not drawn: <5 on 2 Nov 2026');
  });
});

describe('scanning', () => {
  const scanPhoto = async (arrange) => {
    const services = await renderWithPremium(arrange);
    await press('Care', /^Lab results/, /^Scan/, /^Take a photo/);
    return services;
  };

  test('confirming saves the corrected rows and deletes the copies', async () => {
    const services = await scanPhoto();

    await press(/^Estradiol/);
    await typeText('Value, result 1', '16.4');
    await press(/^Testosterone/, 'Remove result 2', 'Save 1 result');

    expect(await loadLabReports(services, 10)).toMatchObject([
      {
        date: '2027-01-04',
        source: 'scan',
        results: [{ test: 'Estradiol', value: '16.4', unit: 'pg/mL', range: '100 - 200' }],
      },
    ]);
    expect(services.fileStore.listUris()).toEqual([]);
  });

  test('discarding the review saves nothing and deletes the copies', async () => {
    const services = await scanPhoto();

    await press('Back', 'Discard');

    expect(await loadLabReports(services, 10)).toEqual([]);
    expect(services.fileStore.listUris()).toEqual([]);
  });

  test('an ambiguous date has to be chosen before saving', async () => {
    const services = await scanPhoto(async ({ textRecognizer }) =>
      textRecognizer.setText('Collected: 4/6/2026\nTSH    1.8    mIU/L'),
    );

    await press('Save 1 result');
    expect(await loadLabReports(services, 10)).toEqual([]);
    await press('6 Apr 2026', 'Save 1 result');

    expect(await loadLabReports(services, 10)).toMatchObject([{ date: '2026-04-06' }]);
  });

  test('a report without a date asks for one', async () => {
    const services = await scanPhoto(async ({ textRecognizer }) =>
      textRecognizer.setText('TSH    1.8    mIU/L'),
    );
    expectText('No date was found on the report.');

    await pickDateTime('Date', '2027-01-02');
    await press('Save 1 result');

    expect(await loadLabReports(services, 10)).toMatchObject([{ date: '2027-01-02' }]);
  });

  test('two visits in one file are reviewed and saved one after the other', async () => {
    const pageTexts = [
      'Collected: 2026-09-01\nTSH    1.8    mIU/L',
      'Collected: 2027-01-04\nTSH    2.6    mIU/L',
    ];
    const services = await scanPhoto(async ({ textRecognizer }) => textRecognizer.setText(...pageTexts));

    await press('Save 1 result', 'Save 1 result');

    expect(await loadLabReports(services, 10)).toMatchObject([
      { date: '2027-01-04', results: [{ value: '2.6' }] },
      { date: '2026-09-01', results: [{ value: '1.8' }] },
    ]);
  });

  test('a denied camera offers the PDF pick', async () => {
    const { fileStore } = await scanPhoto(async ({ photoPicker }) => photoPicker.setCameraAllowed(false));
    expectText('The camera is off for Rondel');
    fileStore.setNextPick('report.pdf', '');

    await press('Choose a PDF');

    expectText('Check the results');
  });

  test('a failure offers manual entry', async () => {
    await scanPhoto(async ({ textRecognizer }) =>
      textRecognizer.setFailure(new ScanError('unreadable', 'pageCount=0')),
    );

    await press('Type results by hand');

    expectText('New lab results');
  });
});
