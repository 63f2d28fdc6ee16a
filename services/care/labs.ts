import {
  deleteLabReportRow,
  listLatestLabReports,
  readLabReport,
  upsertLabReport,
} from '../../database/labReports';
import { listLabResultsOfTest, listLabTests, replaceLabResults } from '../../database/labResults';
import { listSources } from '../../database/sources';
import { isBlankLabRow, labReportSchema } from '../../domain/care/schemas';
import type {
  LabReport,
  LabReportDetail,
  LabReportInput,
  LabResult,
  LabSource,
  LabTest,
} from '../../types/care';
import type { Services } from '../createServices';
import { readLabReportDetails } from './readLabReportDetails';

type SaveOptions = { reportId?: string; source?: LabSource };

/** Saves one report, or replaces the one with `reportId`. Only white space around a field is removed. */
export const saveLabResults = async (
  services: Services,
  input: LabReportInput,
  { reportId = services.createId(), source = 'manual' }: SaveOptions = {},
): Promise<string> => {
  const { date, drawTime, rows } = labReportSchema.validateSync(input);
  const results = rows
    .filter((row) => !isBlankLabRow(row))
    .map((row) => ({ ...row, id: services.createId() }));
  await services.database.write(async (sql) => {
    await upsertLabReport(sql, {
      id: reportId,
      date,
      drawTime,
      timeZone: services.clock.getTimeZone(),
      source,
    });
    await replaceLabResults(sql, reportId, results);
  });
  return reportId;
};

export const deleteLabReport = async (services: Services, reportId: string): Promise<void> => {
  await services.database.write((sql) => deleteLabReportRow(sql, reportId));
};

export const loadLabReport = (services: Services, reportId: string): Promise<LabReport | null> =>
  services.database.read((sql) => readLabReport(sql, reportId));

export const loadLabReports = (services: Services, limit: number): Promise<LabReportDetail[]> =>
  services.database.read(async (sql) =>
    readLabReportDetails(sql, await listLatestLabReports(sql, limit), await listSources(sql)),
  );

export const loadLabTests = (services: Services): Promise<LabTest[]> => services.database.read(listLabTests);

export const loadLabTestResults = (services: Services, test: string, limit: number): Promise<LabResult[]> =>
  services.database.read((sql) => listLabResultsOfTest(sql, test, limit));
