import { MAX_SCAN_BYTE_LENGTH } from '../../constants/scan';
import { loadLabReports } from '../../services/care/labs';
import { scanLabReport } from '../../services/labScan/scanLabReport';
import { PremiumRequiredError } from '../../services/premium/loadPremiumStatus';
import { activatePremium } from '../support/activatePremium';
import { createTestServices } from '../support/createTestServices';

let services;

const runScan = (source, options = {}) =>
  scanLabReport(services, source, { signal: new AbortController().signal, onProgress: () => {}, ...options });

beforeEach(async () => {
  services = createTestServices();
  await activatePremium(services);
});

test('a scan needs Premium', async () => {
  services = createTestServices();

  await expect(runScan('camera')).rejects.toThrow(PremiumRequiredError);
});

test('a scan saves nothing', async () => {
  expect((await runScan('camera')).drafts[0].rows).toHaveLength(2);
  expect(await loadLabReports(services, 10)).toEqual([]);
});

test('a file over the size limit is refused before recognition', async () => {
  services.fileStore.setNextPick('report.pdf', new Uint8Array(MAX_SCAN_BYTE_LENGTH + 1));
  const recognize = jest.spyOn(services.textRecognizer, 'recognize');

  expect(await runScan('pdf')).toEqual({ status: 'failed', reason: 'tooLarge' });
  expect(recognize).not.toHaveBeenCalled();
});

test('a scan without rows leaves no copy', async () => {
  services.textRecognizer.setText('Dear patient');

  expect(await runScan('photo')).toEqual({ status: 'failed', reason: 'noRows' });
  expect(services.fileStore.listUris()).toEqual([]);
});

test('a scan that is cancelled while reading leaves no copy', async () => {
  const controller = new AbortController();

  const result = await runScan('photo', { signal: controller.signal, onProgress: () => controller.abort() });

  expect(result).toEqual({ status: 'cancelled' });
  expect(services.fileStore.listUris()).toEqual([]);
});

test('a reading of the date that lies in the future is dropped', async () => {
  services.textRecognizer.setText('Collected: 1/5/2027\nTSH    1.8    mIU/L');

  expect((await runScan('photo')).drafts[0].dates).toEqual(['2027-01-05']);
});

test('a page with another collection date starts a new report', async () => {
  services.textRecognizer.setText(
    'Collected: 2026-09-01\nTSH    1.8    mIU/L',
    'Reported: 2026-09-03\nLH    4.1    IU/L',
    'Collected: 2027-01-04\nTSH    2.6    mIU/L',
  );

  expect((await runScan('photo')).drafts).toMatchObject([
    { dates: ['2026-09-01'], rows: [{ value: '1.8' }, { value: '4.1' }] },
    { dates: ['2027-01-04'], rows: [{ value: '2.6', pageIndex: 2 }] },
  ]);
});
