import { EMPTY_JOURNAL_VALUES } from '../../constants/journal';
import type { Appointment } from '../../types/care';
import type { Occurrence, SourceSummary } from '../../types/dose';
import type { ExportOptions, ExportSection, ReportSource } from '../../types/export';
import type { JournalEntry } from '../../types/journal';
import type { Source } from '../../types/source';
import type { LocalDate } from '../../types/time';

export const isSectionIncluded = (options: ExportOptions, section: ExportSection): boolean =>
  !options.excludedSections.includes(section);

/** 2-1-1 PrEP and Doxy-PEP are taken around sex, so their names and dates reveal it. */
export const isTakenAroundSex = ({ type, purpose, phases }: Source): boolean =>
  (type === 'prep' || type === 'doxypep' || purpose === 'prevention') &&
  phases.some(({ schedule }) => schedule.kind === 'onDemand');

export const isSourceIncluded = (options: ExportOptions, source: Source): boolean =>
  isSectionIncluded(options, 'routine') &&
  !options.excludedSourceIds.includes(source.id) &&
  (options.includeSex || !isTakenAroundSex(source) || options.disclosedSourceIds.includes(source.id));

/** Copies only the fields that `options` allow, so a field that the journal gains later is left out. */
export const redactEntry = (entry: JournalEntry, options: ExportOptions): JournalEntry => {
  const { id, date, time, createdAt, importId, mood, pain, bodySigns, note, tags, sex, libido } = entry;
  return {
    id,
    date,
    time,
    createdAt,
    importId,
    ...EMPTY_JOURNAL_VALUES,
    ...(isSectionIncluded(options, 'symptoms') && { mood, pain, bodySigns }),
    ...(options.includeNotes && { note, tags }),
    ...(options.includeSex && { sex, libido }),
  };
};

export const redactAppointment = (appointment: Appointment, options: ExportOptions): Appointment => ({
  ...appointment,
  questions: isSectionIncluded(options, 'questions') ? appointment.questions : [],
  discussed: options.includeNotes ? appointment.discussed : '',
});

/** Placebo tablets are no medication, and a dose that is still due today is not yet unrecorded. */
const isReportable = ({ action, status, date, isProjected }: Occurrence, today: LocalDate): boolean =>
  action !== 'placebo' && !isProjected && (status !== 'due' || date < today);

const removeNote = (occurrence: Occurrence): Occurrence =>
  occurrence.event?.note ? { ...occurrence, event: { ...occurrence.event, note: '' } } : occurrence;

export const redactSource = (
  { source, status, lastChangeDate, nextChange }: SourceSummary,
  occurrences: Occurrence[],
  options: ExportOptions,
  today: LocalDate,
): ReportSource => {
  const hasHiddenDoses = !options.includeSex && isTakenAroundSex(source);
  const shownOccurrences = occurrences.filter(
    (occurrence) => isReportable(occurrence, today) && !(hasHiddenDoses && occurrence.cadence === 'onDemand'),
  );
  return {
    source,
    status,
    lastChangeDate: hasHiddenDoses ? null : lastChangeDate,
    nextChangeDate: hasHiddenDoses ? null : (nextChange?.dueDate ?? null),
    occurrences: options.includeNotes ? shownOccurrences : shownOccurrences.map(removeNote),
    hasHiddenDoses,
  };
};
