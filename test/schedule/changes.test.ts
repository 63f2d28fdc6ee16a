import { answerAnchorQuestion, recordExtraChange } from '../../services/doses/recordChange';
import { undoDose, updateDose } from '../../services/doses/recordDose';
import { pauseSource, stopSource } from '../../services/sources/pauseSource';
import { setUpSource, syncFireTimes, toBerlinInstant } from '../support/doseQueries';
import { createPatch, createRing } from '../support/sourceInputs';

const START = '2027-01-04';
const NOW = '2027-01-04T10:00';

describe('ring and patch', () => {
  test('the patch removal is a change of its own, and nothing is due in the patch-free week', async () => {
    const { listBetween } = await setUpSource(NOW, createPatch(START));

    const steps = (await listBetween(START, '2027-02-01')).map(({ date, action }) => `${date} ${action}`);

    expect(steps).toEqual([
      '2027-01-04 apply',
      '2027-01-11 replace',
      '2027-01-18 replace',
      '2027-01-25 remove',
      '2027-02-01 apply',
    ]);
  });

  test('an unticked change stays on Today after its follow-ups', async () => {
    const { services, getOverview } = await setUpSource(NOW, createRing(START));

    services.clock.setLocalTime('2027-01-13T10:00');

    expect((await getOverview()).upNext).toMatchObject([{ dueDate: START, status: 'due' }]);
  });

  test('the next step supersedes an unticked change from the start of its day', async () => {
    const { services, getOverview } = await setUpSource(NOW, createPatch(START));

    services.clock.setLocalTime('2027-01-11T00:00');

    expect((await getOverview()).upNext).toMatchObject([{ dueDate: '2027-01-11' }]);
  });

  test('a change that was overdue at setup is shown', async () => {
    const { getOverview } = await setUpSource('2027-01-13T10:00', {
      ...createPatch(START),
      lastDoneDate: START,
    });

    expect((await getOverview()).upNext).toMatchObject([{ dueDate: '2027-01-11', status: 'due' }]);
  });

  test('without a last change at setup, the schedule supplies it and nothing is overdue', async () => {
    const { getSummary } = await setUpSource('2027-01-13T10:00', createPatch(START));

    expect(await getSummary()).toMatchObject({
      lastChangeDate: '2027-01-11',
      nextChange: { dueDate: '2027-01-18' },
    });
  });

  test('a late change is listed on its real date and raises the question', async () => {
    const { completeAt, getOverview, listDatesBetween } = await setUpSource(NOW, createPatch(START));

    const id = await completeAt('2027-01-06T12:00');

    expect(await listDatesBetween(START, '2027-01-11')).toEqual(['2027-01-06', '2027-01-11']);
    expect((await getOverview()).anchorQuestions).toMatchObject([{ id }]);
  });

  test('a change completed just after midnight raises no question', async () => {
    const { completeAt, getOverview } = await setUpSource(NOW, createPatch(START));

    await completeAt('2027-01-05T00:20');

    expect((await getOverview()).anchorQuestions).toEqual([]);
  });

  test.each([
    ['keep', '2027-01-11'],
    ['restart', '2027-01-13'],
  ] as const)('answering "%s" to a late patch puts the next change on %s', async (answer, expectedDate) => {
    const { services, completeAt, getOverview } = await setUpSource(NOW, createPatch(START));
    const id = await completeAt('2027-01-06T12:00');

    await answerAnchorQuestion(services, id, answer);

    expect(await getOverview()).toMatchObject({
      upNext: [{ id, status: 'done' }],
      anchorQuestions: [],
      summaries: [{ nextChange: { dueDate: expectedDate } }],
    });
  });

  const restartAfterLateSecondPatch = async () => {
    const setup = await setUpSource(NOW, createPatch(START));
    await setup.completeAt('2027-01-04T20:00');
    const { phases } = (await setup.getSummary()).source;
    const id = await setup.completeAt('2027-01-15T12:00');
    await answerAnchorQuestion(setup.services, id, 'restart');
    return { ...setup, id, phases };
  };

  test('starting again after a late second patch gives three full weeks before the break', async () => {
    const { listBetween } = await restartAfterLateSecondPatch();

    expect(await listBetween('2027-01-15', '2027-02-12')).toMatchObject([
      { date: '2027-01-15', status: 'done' },
      { date: '2027-01-22', action: 'replace' },
      { date: '2027-01-29', action: 'replace' },
      { date: '2027-02-05', action: 'remove' },
      { date: '2027-02-12', action: 'apply' },
    ]);
  });

  test('Undo of a late second patch restores the earlier cycle', async () => {
    const { services, id, phases, getSummary } = await restartAfterLateSecondPatch();

    await undoDose(services, id);

    expect((await getSummary()).source.phases).toEqual(phases);
  });

  test('Undo restores a re-anchored schedule', async () => {
    const { services, completeAt, getSummary } = await setUpSource(NOW, createPatch(START));
    const { phases } = (await getSummary()).source;
    const id = await completeAt('2027-01-06T12:00');
    await answerAnchorQuestion(services, id, 'restart');

    await undoDose(services, id);

    expect(await getSummary()).toMatchObject({ source: { phases }, nextChange: { id } });
  });

  test('correcting a late change to its due date restores the change day', async () => {
    const { services, completeAt, getNextDate } = await setUpSource(NOW, createPatch(START));
    const id = await completeAt('2027-01-06T12:00');
    await answerAnchorQuestion(services, id, 'restart');

    await updateDose(services, id, { doneAt: toBerlinInstant('2027-01-04T20:00') });

    expect(await getNextDate()).toBe('2027-01-11');
  });

  test('a late removal never moves the next insertion', async () => {
    const { completeAt, getOverview, getNextDate } = await setUpSource(NOW, createRing(START));

    await completeAt('2027-01-28T12:00');

    expect(await getNextDate()).toBe('2027-02-01');
    expect((await getOverview()).anchorQuestions).toEqual([]);
  });

  test('an extra change is recorded and moves no date', async () => {
    const { services, sourceId, completeAt, getSummary } = await setUpSource(NOW, createPatch(START));
    await completeAt('2027-01-04T20:00');
    services.clock.setLocalTime('2027-01-07T15:00');

    await recordExtraChange(services, sourceId, { doneAt: services.clock.getNow() });

    expect(await getSummary()).toMatchObject({
      lastChangeDate: '2027-01-07',
      nextChange: { dueDate: '2027-01-11' },
    });
  });

  test('a future removal date at a stop is reminded, with follow-ups', async () => {
    const { services, sourceId, completeAt } = await setUpSource(NOW, createRing(START));
    await completeAt('2027-01-04T20:00');

    await stopSource(services, sourceId, { removalDate: '2027-01-20' });

    expect(await syncFireTimes(services)).toEqual([
      '2027-01-20T20:00',
      '2027-01-21T20:00',
      '2027-01-22T20:00',
    ]);
  });

  test('a past removal date at a pause is recorded as done', async () => {
    const { services, sourceId, getOccurrence } = await setUpSource(NOW, createRing(START));
    services.clock.setLocalTime('2027-01-12T10:00');

    await pauseSource(services, sourceId, { removalDate: '2027-01-10' });

    expect(await getOccurrence('2027-01-10')).toMatchObject({ action: 'remove', status: 'done' });
  });
});
