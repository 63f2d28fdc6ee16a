import { buildReportHtml } from '../../domain/export/buildReportHtml';
import { isRangeOrdered } from '../../domain/export/options';
import { getPaper } from '../../domain/export/paper';
import type { Paper } from '../../types/dependencies/care';
import type { ExportOptions } from '../../types/export';
import { getBleedingTerm } from '../../utils/getBleedingTerm';
import type { Services } from '../createServices';
import { getFormatter } from '../preferences';
import { loadReportData, type ProgressOptions } from './loadReportData';

export type Report = { html: string; paper: Paper; fileName: string };

/** Builds the document in memory. It writes no file. */
export const createReport = async (
  services: Services,
  options: ExportOptions,
  progressOptions: ProgressOptions = {},
): Promise<Report> => {
  if (!isRangeOrdered(options)) {
    throw new RangeError(`startDate=${options.startDate} is after endDate=${options.endDate}`);
  }
  const data = await loadReportData(services, options, progressOptions);
  const { t } = services.i18n;
  const context = { t, formatter: getFormatter(services), term: getBleedingTerm(data.profile, t) };
  const paper = getPaper(services.device.getLocale().regionCode);
  return { html: buildReportHtml(data, context, paper), paper, fileName: `summary-${data.today}.pdf` };
};
