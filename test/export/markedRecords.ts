import { insertJournalEntry } from '../../database/journalEntries';
import { createJournalEntry } from '../../domain/journal/createJournalEntry';
import { saveAppointment, saveDiscussion } from '../../services/care/appointments';
import { saveCheckup } from '../../services/care/checkups';
import { saveLabResults } from '../../services/care/labs';
import { addQuestion } from '../../services/care/questions';
import { startOnDemandDose } from '../../services/doses/onDemand';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { completeDose, updateDose } from '../../services/doses/recordDose';
import { updateProfile } from '../../services/profile';
import { addSource } from '../../services/sources/addSource';
import { insertCycleDays } from '../../database/cycleDays';
import { createDailySchedule } from '../support/sourceInputs';

export const NOTE_MARKERS = ['JOURNALNOTE', 'JOURNALTAG', 'SESSIONNOTE', 'DISCUSSION'];

/** Nothing else in these records falls on 17 or 23 December. */
export const SEX_MARKERS = ['Sex and libido', 'Libido', '17 Dec', '23 Dec', 'ONDEMANDNOTE'];

/** Each free-text field that the defaults print. */
export const PUBLIC_FIELDS = [
  'question',
  'label',
  'pronouns',
  'term',
  'sourceName',
  'dose',
  'bodySign',
  'test',
  'value',
  'unit',
  'range',
  'checkupName',
  'result',
];

const createPhases = (dose, schedule) => [{ startsAt: '2026-12-01T00:00', endsAt: null, dose, schedule }];

export const addEntry = ({ database, createId }, fields) =>
  database.write((sql) =>
    insertJournalEntry(sql, createJournalEntry({ id: createId(), time: '20:00', createdAt: 0, ...fields })),
  );

export const addBleeding = ({ database }, dates) =>
  database.write((sql) =>
    insertCycleDays(
      sql,
      dates.map((date) => ({ date, bleeding: 'medium', isMenstrual: true, importId: null })),
    ),
  );

/** Fills every public field with `getText(fieldName)`. Returns the id of the hormone source. */
export const addPublicRecords = async (services, getText = (field) => `my-${field}`) => {
  const now = services.clock.getNow();
  services.clock.setLocalTime('2026-12-01T08:00');
  const sourceId = await addSource(services, {
    type: 'hrt',
    purpose: 'therapy',
    form: 'gel',
    name: getText('sourceName'),
    phases: createPhases(getText('dose'), createDailySchedule('2026-12-01', ['08:00'])),
  });
  const [firstDose] = await loadOccurrences(
    services,
    { startDate: '2026-12-01', endDate: '2026-12-01' },
    sourceId,
  );
  await completeDose(services, firstDose.id);
  services.clock.setNow(now);

  await updateProfile(services, { pronouns: getText('pronouns'), bleedingTerm: getText('term') });
  const visitId = await saveAppointment(services, {
    label: getText('label'),
    date: '2027-02-20',
    time: '10:00',
  });
  await addQuestion(services, getText('question'), visitId);
  await addBleeding(services, ['2026-11-02', '2026-11-30', '2026-12-30']);
  await addEntry(services, { date: '2026-12-05', mood: 4, pain: 0, bodySigns: [getText('bodySign')] });
  const row = {
    test: getText('test'),
    value: getText('value'),
    unit: getText('unit'),
    range: getText('range'),
  };
  await saveLabResults(services, { date: '2026-12-02', drawTime: '08:00', rows: [row] });
  const checkup = { name: getText('checkupName'), result: getText('result') };
  await saveCheckup(services, { ...checkup, type: 'other', date: '2026-12-03', nextDate: null });
  return sourceId;
};

/** Adds what the defaults leave out of the PDF. */
export const addPrivateRecords = async (services) => {
  const now = services.clock.getNow();
  services.clock.setLocalTime('2026-12-01T08:00');
  const sessionId = await addSource(services, {
    type: 'postOp',
    purpose: 'postOp',
    form: 'session',
    phases: createPhases('', createDailySchedule('2026-12-01', ['08:00'])),
  });
  const [session] = await loadOccurrences(
    services,
    { startDate: '2026-12-01', endDate: '2026-12-01' },
    sessionId,
  );
  await completeDose(services, session.id, { note: 'SESSIONNOTE' });

  for (const [type, additionalDoseCount, startsAt] of [
    ['prep', 2, '2026-12-17T21:00'],
    ['doxypep', 0, '2026-12-23T21:00'],
  ]) {
    services.clock.setLocalTime(startsAt);
    const phases = [
      { startsAt, endsAt: null, dose: '', schedule: { kind: 'onDemand', additionalDoseCount } },
    ];
    const sourceId = await addSource(services, { type, purpose: 'prevention', form: 'tablet', phases });
    await updateDose(services, await startOnDemandDose(services, sourceId), { note: 'ONDEMANDNOTE' });
  }
  services.clock.setNow(now);

  await addEntry(services, { date: '2026-12-17', sex: true, libido: 3 });
  await addEntry(services, { date: '2026-12-06', note: 'JOURNALNOTE', tags: ['JOURNALTAG'] });
  const visitId = await saveAppointment(services, {
    label: 'Earlier visit',
    date: '2026-12-08',
    time: '10:00',
  });
  await saveDiscussion(services, visitId, 'DISCUSSION');
};
