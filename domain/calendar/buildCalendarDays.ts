import { MARKER_KINDS, type CalendarDay, type CalendarMarker, type MarkerKind } from '../../types/calendar';
import type { CycleDay, CycleOverview, FertileWindow } from '../../types/cycle';
import type { Occurrence } from '../../types/dose';
import type { DateRange, LocalDate } from '../../types/time';
import { groupByDate } from '../../utils/groupByDate';
import { isDateInRange, listDates } from '../../utils/localDate';
import { projectEstimates } from './projectEstimates';

export type CalendarRecords = {
  today: LocalDate;
  overview: CycleOverview;
  cycleDays: CycleDay[];
  breaks: DateRange[];
  occurrences: Occurrence[];
  appointmentDates: LocalDate[];
  entryDates: LocalDate[];
};

const listMarkerKinds = ({ source, cadence, action }: Occurrence): MarkerKind[] => {
  if (source.purpose === 'contraception') return [cadence === 'change' ? 'change' : 'use'];
  const purposeKind = source.purpose === 'prevention' ? 'use' : 'therapy';
  const isDeviceChange = action === 'apply' || action === 'replace' || action === 'remove';
  return isDeviceChange ? [purposeKind, 'change'] : [purposeKind];
};

const getDoseMarkerStatus = (occurrences: Occurrence[], today: LocalDate): CalendarMarker['status'] => {
  const openOccurrences = occurrences.filter(({ status }) => status !== 'done');
  if (openOccurrences.length === 0) return 'done';
  return openOccurrences.every(({ status, date }) => status === 'due' && date >= today)
    ? 'planned'
    : 'notDone';
};

const listDoseMarkers = (occurrences: Occurrence[], today: LocalDate): CalendarMarker[] =>
  MARKER_KINDS.flatMap((kind) => {
    const markedOccurrences = occurrences.filter((occurrence) => listMarkerKinds(occurrence).includes(kind));
    return markedOccurrences.length > 0
      ? [{ kind, status: getDoseMarkerStatus(markedOccurrences, today) }]
      : [];
  });

const getFertility = (date: LocalDate, windows: FertileWindow[]): CalendarDay['fertility'] => {
  const window = windows.find((candidate) => isDateInRange(date, candidate));
  if (!window) return null;
  return window.ovulationDate === date ? 'ovulation' : 'window';
};

export const buildCalendarDays = (range: DateRange, records: CalendarRecords): CalendarDay[] => {
  const { today, breaks } = records;
  const { bleedingRanges, fertileWindows } = projectEstimates(records.overview, breaks, today);
  const bleedingLevels = new Map(records.cycleDays.map(({ date, bleeding }) => [date, bleeding]));
  const occurrences = groupByDate(records.occurrences);
  return listDates(range).map((date) => {
    const bleeding = bleedingLevels.get(date) ?? null;
    const markers = listDoseMarkers(occurrences.get(date) ?? [], today);
    if (records.appointmentDates.includes(date)) markers.push({ kind: 'appointment', status: 'done' });
    if (records.entryDates.includes(date)) markers.push({ kind: 'entry', status: 'done' });
    return {
      date,
      bleeding,
      isEstimatedBleeding: !bleeding && bleedingRanges.some((estimated) => isDateInRange(date, estimated)),
      fertility: getFertility(date, fertileWindows),
      isBreak: breaks.some((breakRange) => isDateInRange(date, breakRange)),
      markers,
    };
  });
};
