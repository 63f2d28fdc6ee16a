import type { ExportOptions } from '../../types/export';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays, addLocalMonths } from '../../utils/localDate';

const DEFAULT_MONTH_COUNT = 3;

export const getRecentMonthsRange = (today: LocalDate, monthCount: number): DateRange => ({
  startDate: addLocalDays(addLocalMonths(today, -monthCount), 1),
  endDate: today,
});

export const createDefaultExportOptions = (
  today: LocalDate,
  appointmentId: string | null = null,
): ExportOptions => ({
  ...getRecentMonthsRange(today, DEFAULT_MONTH_COUNT),
  includeNotes: false,
  includeSex: false,
  excludedSections: [],
  excludedSourceIds: [],
  disclosedSourceIds: [],
  appointmentId,
});

export const isRangeOrdered = ({ startDate, endDate }: DateRange): boolean => startDate <= endDate;
