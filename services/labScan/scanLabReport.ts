import { MAX_SCAN_BYTE_LENGTH } from '../../constants/scan';
import { parseLabReports } from '../../domain/labScan/parseLabReport';
import type {
  RecognitionOptions,
  RecognizedScan,
  ScanDocument,
  ScanResult,
  ScanSource,
} from '../../types/scan';
import { getScanFailureReason, ScanError } from '../../utils/ScanError';
import type { Services } from '../createServices';
import { getLocalToday } from '../getLocalNow';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';
import { assertPremiumActive } from '../premium/loadPremiumStatus';

const pickDocument = async (
  { photoPicker, fileStore }: Services,
  source: ScanSource,
): Promise<ScanDocument | null> => {
  if (source === 'camera') return photoPicker.takePhoto();
  if (source === 'photo') return photoPicker.pickPhoto();
  const file = await fileStore.pickFile(['application/pdf']);
  return file && { format: 'pdf', file };
};

const recognizeReport = async (
  services: Services,
  document: ScanDocument,
  options: RecognitionOptions,
): Promise<RecognizedScan> => {
  const { byteLength } = document.file;
  if (byteLength > MAX_SCAN_BYTE_LENGTH) throw new ScanError('tooLarge', `byteLength=${byteLength}`);
  options.onProgress({ pageNumber: 1, pageCount: 1 });
  const pages = await services.textRecognizer.recognize(document, options);
  const reports = parseLabReports(pages);
  if (reports.length === 0) throw new ScanError('noRows', `pageCount=${pages.length}`);

  const today = getLocalToday(services.clock);
  const drafts = reports.map(({ date, alternativeDate, rows }) => ({
    dates: [date, alternativeDate].flatMap((reading) => (reading && reading <= today ? [reading] : [])),
    rows,
  }));
  return { status: 'recognized', drafts, pages };
};

const clearCopies = (services: Services): Promise<void> =>
  services.fileStore
    .clearTemporaryFiles()
    .catch((error: unknown) => services.log.record('clearScanCopies.failed', error));

/**
 * Lets the user pick a report and reads it. Nothing is saved.
 * The page images of a recognized scan stay until `deleteScanCopies`; after any other result, no copy is left.
 */
export const scanLabReport = async (
  services: Services,
  source: ScanSource,
  options: RecognitionOptions,
): Promise<ScanResult> => {
  await assertPremiumActive(services);
  return services.premiumRuntime.scanQueue(async () => {
    let result: ScanResult = { status: 'cancelled' };
    try {
      const document = await runWithoutAutoLock(services, () => pickDocument(services, source));
      if (document && !options.signal.aborted) result = await recognizeReport(services, document, options);
    } catch (error) {
      services.log.record('scanLabReport.failed', error);
      result = { status: 'failed', reason: getScanFailureReason(error) };
    }
    if (options.signal.aborted) result = { status: 'cancelled' };
    if (result.status !== 'recognized') await clearCopies(services);
    return result;
  });
};

export const deleteScanCopies = (services: Services): Promise<void> =>
  services.premiumRuntime.scanQueue(() => clearCopies(services));
