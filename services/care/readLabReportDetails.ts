import { readLastDoneEvent } from '../../database/doseEvents';
import { getSourceStatus } from '../../domain/schedule/phases';
import type { DoseGap, LabReport, LabReportDetail } from '../../types/care';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import { joinDateTime } from '../../utils/localDate';
import { MILLISECONDS_PER_MINUTE, toInstant } from '../../utils/timeZone';

/** One gap for each hormone therapy that was not stopped or finished at the draw, shortest first. */
const readDoseGaps = async (sql: SqlExecutor, report: LabReport, sources: Source[]): Promise<DoseGap[]> => {
  if (!report.drawTime) return [];
  const drawDateTime = joinDateTime(report.date, report.drawTime);
  const drawnAt = toInstant(drawDateTime, report.timeZone);
  const gaps: DoseGap[] = [];
  for (const source of sources.filter(({ purpose }) => purpose === 'therapy')) {
    const status = getSourceStatus(source, drawDateTime);
    if (status === 'stopped' || status === 'finished') continue;
    const event = await readLastDoneEvent(sql, source.id, drawnAt);
    if (!event?.doneAt || event.action === 'remove') continue;
    const elapsedMinutes = Math.floor((drawnAt - event.doneAt) / MILLISECONDS_PER_MINUTE);
    gaps.push({ source, doneAt: event.doneAt, elapsedMinutes });
  }
  return gaps.sort((first, second) => first.elapsedMinutes - second.elapsedMinutes);
};

export const readLabReportDetails = async (
  sql: SqlExecutor,
  reports: LabReport[],
  sources: Source[],
): Promise<LabReportDetail[]> => {
  const details: LabReportDetail[] = [];
  for (const report of reports)
    details.push({ ...report, doseGaps: await readDoseGaps(sql, report, sources) });
  return details;
};
