import { MAX_SCAN_BYTE_LENGTH } from '../../../constants/scan';
import { loadLabReports } from '../../../services/care/labs';
import { scanLabReport } from '../../../services/labScan/scanLabReport';
import { PremiumRequiredError } from '../../../services/premium/loadPremiumStatus';
import { activatePremium } from '../../support/activatePremium';
import { createTestServices } from '../../support/createTestServices';

let services;

const scan = (source, options = {}) =>
  scanLabReport(services, source, { signal: new AbortController().signal, onProgress: () => {}, ...options });

beforeEach(async () => {
  services = createTestServices();
  await activatePremium(services);
});

test('a scan needs Premium', async () => {
  services = createTestServices();

  await expect(scan('camera')).rejects.toThrow(PremiumRequiredError);
});

test('a scan saves nothing', async () => {
  expect((await scan('camera')).rows).toHaveLength(2);
  expect(await loadLabReports(services, 10)).toEqual([]);
});

test('a file over the size limit is refused before recognition', async () => {
  services.fileStore.setNextPick('report.pdf', new Uint8Array(MAX_SCAN_BYTE_LENGTH + 1));
  const recognize = jest.spyOn(services.textRecognizer, 'recognize');

  expect(await scan('pdf')).toEqual({ status: 'failed', reason: 'tooLarge' });
  expect(recognize).not.toHaveBeenCalled();
});

test('a scan without rows leaves no copy', async () => {
  services.textRecognizer.setText('Dear patient');

  expect(await scan('photo')).toEqual({ status: 'failed', reason: 'noRows' });
  expect(services.fileStore.listUris()).toEqual([]);
});

test('a scan that is cancelled while reading leaves no copy', async () => {
  const controller = new AbortController();

  const result = await scan('photo', { signal: controller.signal, onProgress: () => controller.abort() });

  expect(result).toEqual({ status: 'cancelled' });
  expect(services.fileStore.listUris()).toEqual([]);
});

test('a reading of the date that lies in the future is dropped', async () => {
  services.textRecognizer.setText('Collected: 1/5/2027\nTSH    1.8    mIU/L');

  expect((await scan('photo')).dates).toEqual(['2027-01-05']);
});
