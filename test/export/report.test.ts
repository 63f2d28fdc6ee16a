import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import { CARE_FIXTURES } from '../../dev/fixtures/care';
import { html } from '../../domain/export/html';
import { createDefaultExportOptions } from '../../domain/export/options';
import { splitRange } from '../../domain/export/periods';
import { saveAppointment } from '../../services/care/appointments';
import { addQuestion } from '../../services/care/questions';
import { startOnDemandDose } from '../../services/doses/onDemand';
import { createReport } from '../../services/export/createReport';
import { updateProfile } from '../../services/profile';
import { addSource } from '../../services/sources/addSource';
import { loadSourceSummaries } from '../../services/sources/loadSources';
import { EXPORT_SECTIONS } from '../../types/export';
import { addLocalDays, listDates } from '../../utils/localDate';
import { createTestServices } from '../support/createTestServices';
import {
  addBleeding,
  addEntry,
  addPrivateRecords,
  addPublicRecords,
  NOTE_MARKERS,
  PUBLIC_FIELDS,
  SEX_MARKERS,
} from './markedRecords';

const DEFAULT_OPTIONS = createDefaultExportOptions('2027-01-12');

const buildHtml = async (services, options) =>
  (await createReport(services, { ...DEFAULT_OPTIONS, ...options })).html;

const listTexts = (markup, tagName) =>
  DomUtils.getElementsByTagName(tagName, parseDocument(markup)).map(DomUtils.textContent);

const buildText = async (services, options) => listTexts(await buildHtml(services, options), 'body')[0];

const findMarkers = (text, markers) => markers.filter((marker) => text.includes(marker));

const createFilledServices = async () => {
  const services = createTestServices();
  await addPublicRecords(services);
  await addPrivateRecords(services);
  return services;
};

describe('notes and sex', () => {
  test('the defaults print neither', async () => {
    const markup = await buildHtml(await createFilledServices());

    expect(findMarkers(markup, [...NOTE_MARKERS, ...SEX_MARKERS])).toEqual([]);
  });

  test('the defaults name neither 2-1-1 nor Doxy-PEP', async () => {
    const text = await buildText(await createFilledServices());

    expect(findMarkers(text, ['PrEP', '2-1-1', 'Doxy-PEP'])).toEqual([]);
  });

  test('a disclosed Doxy-PEP is named without its dates', async () => {
    const services = await createFilledServices();
    const { source } = (await loadSourceSummaries(services)).find(({ source }) => source.type === 'doxypep');

    const text = await buildText(services, { disclosedSourceIds: [source.id] });

    expect(findMarkers(text, ['Doxy-PEP', '2-1-1', ...SEX_MARKERS])).toEqual(['Doxy-PEP']);
  });

  test('including notes adds no sex', async () => {
    const markup = await buildHtml(await createFilledServices(), { includeNotes: true });

    expect(findMarkers(markup, [...NOTE_MARKERS, ...SEX_MARKERS])).toEqual(NOTE_MARKERS);
  });

  test('including sex adds no notes', async () => {
    const markup = await buildHtml(await createFilledServices(), { includeSex: true });

    expect(findMarkers(markup, [...NOTE_MARKERS, 'ONDEMANDNOTE'])).toEqual([]);
  });

  test('including both prints every marker', async () => {
    const markup = await buildHtml(await createFilledServices(), { includeNotes: true, includeSex: true });

    expect(findMarkers(markup, [...NOTE_MARKERS, ...SEX_MARKERS])).toEqual([...NOTE_MARKERS, ...SEX_MARKERS]);
  });

  test('with both off, more sex, notes and on-demand doses change nothing, not even a count', async () => {
    const services = await createFilledServices();
    const disclosedSourceIds = (await loadSourceSummaries(services)).map(({ source }) => source.id);
    const markupBefore = await buildHtml(services, { disclosedSourceIds });

    await addEntry(services, { date: '2027-01-03', sex: true, libido: 0, note: 'More', tags: ['More'] });
    for (const { source } of await loadSourceSummaries(services)) {
      if (source.purpose === 'prevention') await startOnDemandDose(services, source.id);
    }

    expect(await buildHtml(services, { disclosedSourceIds })).toBe(markupBefore);
  });
});

describe('sections', () => {
  test('they follow the questions in a fixed order', async () => {
    expect(listTexts(await buildHtml(await createFilledServices()), 'h2')).toEqual([
      'My questions',
      'Methods and medications',
      'my-term and cycles',
      'Mood, pain and body signs',
      'Lab results',
      'Checkups',
      'Appointments',
      'Day by day',
    ]);
  });

  test('an empty period has none, and says so', async () => {
    const markup = await buildHtml(createTestServices());

    expect(listTexts(markup, 'section')).toEqual(['Nothing was recorded for these dates and sections.']);
  });

  test('leaving all out prints no record', async () => {
    const text = await buildText(await createFilledServices(), { excludedSections: EXPORT_SECTIONS });

    expect(text).not.toContain('my-');
  });

  test('a source that is left out is not named beside a lab result either', async () => {
    const services = createTestServices();
    const sourceId = await addPublicRecords(services);

    expect(await buildText(services)).toContain('1 day 0 h after the last recorded dose of my-sourceName');
    expect(await buildText(services, { excludedSourceIds: [sourceId] })).not.toContain('my-sourceName');
  });

  test('results from before the period are left out', async () => {
    const text = await buildText(await createFilledServices(), { startDate: '2026-12-20' });

    expect(findMarkers(text, ['my-result', 'my-value', 'my-bodySign', 'Earlier visit'])).toEqual([]);
  });

  test('a dose that is still due today is not counted as unrecorded', async () => {
    const services = createTestServices();
    await addPublicRecords(services);

    expect(await buildText(services)).toContain('1 of 42 done41 not recorded');
  });
});

describe('questions', () => {
  test("the next visit's are printed although it lies after the period", async () => {
    const text = await buildText(await createFilledServices(), {
      startDate: '2020-01-01',
      endDate: '2020-02-01',
    });

    expect(text).toContain('my-question');
  });

  test('a chosen visit replaces the next one', async () => {
    const services = await createFilledServices();
    const appointmentId = await saveAppointment(services, { label: '', date: '2027-05-01', time: '10:00' });
    await addQuestion(services, 'Chosen question', appointmentId);

    expect(listTexts(await buildHtml(services, { appointmentId }), 'li')).toEqual(['Chosen question']);
  });

  test('those that wait for a visit are printed', async () => {
    const services = createTestServices();
    await addQuestion(services, 'Waiting question', null);

    expect(listTexts(await buildHtml(services), 'li')).toEqual(['Waiting question']);
  });
});

describe('cycles', () => {
  const buildCycleText = async (profile, options) => {
    const services = createTestServices();
    await updateProfile(services, profile);
    await addBleeding(services, ['2026-11-02', '2026-11-30', '2026-12-30']);
    return listTexts(await buildHtml(services, options), 'section').join('\n');
  };

  test('an estimate is called an estimate', async () => {
    expect(await buildCycleText({})).toContain('Estimate: Period around 28 Jan 2027, likely');
  });

  test('cycle features off prints the bleeding without cycles or estimates', async () => {
    const text = await buildCycleText({ cycleFeatures: false, lifeStage: 'tryingToConceive' });

    expect(text).toContain('Period recorded on 3 days');
    expect(text).not.toMatch(/cycle|estimate|fertile/i);
  });

  test('menopause prints no estimate', async () => {
    expect(await buildCycleText({ lifeStage: 'menopause' })).not.toMatch(/estimate/i);
  });

  test('a past period prints no estimate', async () => {
    expect(await buildCycleText({}, { endDate: '2026-12-31' })).not.toMatch(/estimate/i);
  });

  test('the break of a contraceptive that is left out is not mentioned', async () => {
    const services = createTestServices();
    await addBleeding(services, ['2026-12-30']);
    const steps = [{ id: '', firstDayNumber: 1, lastDayNumber: 21, time: '21:00', action: 'dose' }];
    const schedule = { kind: 'cyclic', anchorDate: '2027-01-04', lengthDays: 28, breakStartDay: 22, steps };
    const phases = [{ startsAt: '2027-01-04T00:00', endsAt: null, dose: '', schedule }];
    const pillId = await addSource(services, {
      type: 'pill',
      purpose: 'contraception',
      form: 'tablet',
      regimen: 'break',
      phases,
    });

    expect(await buildText(services)).toContain('contraceptive’s break');
    expect(await buildText(services, { excludedSourceIds: [pillId] })).not.toContain('break');
  });
});

describe('text stays text', () => {
  test('markup and translation syntax in any field print as typed', async () => {
    const services = createTestServices();
    const getText = (field) => `<script>${field}</script>&amp;"{{term}}"$t(common.save)$&`;
    await addPublicRecords(services, getText);

    const markup = await buildHtml(services);

    const expectedTexts = PUBLIC_FIELDS.map(getText);
    expect(findMarkers(listTexts(markup, 'body')[0], expectedTexts)).toEqual(expectedTexts);
    expect(markup).not.toContain('<script');
  });

  test('any interpolated string parses back to itself', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(listTexts(html`<p title="${text}">${text}</p>`.markup, 'p')).toEqual([text]);
      }),
    );
  });
});

describe('long periods', () => {
  test('the steps cover each date once', () => {
    fc.assert(
      fc.property(fc.nat(400), fc.nat(500), (offset, dayCount) => {
        const startDate = addLocalDays('2023-08-01', offset);
        const range = { startDate, endDate: addLocalDays(startDate, dayCount) };
        expect(splitRange(range, 6).flatMap(listDates)).toEqual(listDates(range));
      }),
      { numRuns: 20 },
    );
  });

  test('more than six months are summarized by month', async () => {
    const services = createTestServices();
    await CARE_FIXTURES.care(services);

    const markup = await buildHtml(services, { startDate: '2017-01-12' });

    expect(listTexts(markup, 'h2')).toContain('Month by month');
    expect(listTexts(markup, 'h2')).not.toContain('Day by day');
  });

  test('progress rises in steps', async () => {
    const onProgress = jest.fn();

    await createReport(createTestServices(), { ...DEFAULT_OPTIONS, startDate: '2025-10-01' }, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
  });

  test('an aborted export stops reading', async () => {
    const controller = new AbortController();
    const progressOptions = { signal: controller.signal, onProgress: () => controller.abort() };

    const report = createReport(
      createTestServices(),
      { ...DEFAULT_OPTIONS, startDate: '2017-01-12' },
      progressOptions,
    );

    await expect(report).rejects.toThrow('stepIndex=1');
  });
});
