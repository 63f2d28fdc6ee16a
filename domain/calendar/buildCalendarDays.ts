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

type MarkerStatus = CalendarMarker['status'];

/** A marker that stands for several doses shows the status with the highest priority. */
const STATUS_PRIORITIES: Record<MarkerStatus, number> = { done: 0, planned: 1, notDone: 2 };

const getMarkerStatus = ({ status, date }: Occurrence, today: LocalDate): MarkerStatus => {
  if (status === 'done') return 'done';
  return status === 'due' && date >= today ? 'planned' : 'notDone';
};

const listDoseMarkers = (occurrences: Occurrence[], today: LocalDate): CalendarMarker[] => {
  const markers: Partial<Record<MarkerKind, CalendarMarker>> = {};
  for (const occurrence of occurrences) {
    const status = getMarkerStatus(occurrence, today);
    for (const kind of listMarkerKinds(occurrence)) {
      const marker = (markers[kind] ??= { kind, status });
      if (STATUS_PRIORITIES[status] > STATUS_PRIORITIES[marker.status]) marker.status = status;
    }
  }
  return MARKER_KINDS.map((kind) => markers[kind]).filter((marker) => marker !== undefined);
};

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
