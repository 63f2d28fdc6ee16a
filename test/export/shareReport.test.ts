import { createDefaultExportOptions } from '../../domain/export/options';
import { createReport } from '../../services/export/createReport';
import { shareReport } from '../../services/export/shareReport';
import { createTestServices } from '../support/createTestServices';

const DEFAULT_OPTIONS = createDefaultExportOptions('2027-01-12');

describe('sharing', () => {
  test.each([
    ['US', 612],
    ['DE', 595],
    [null, 595],
  ])('region %s prints on paper %i points wide', async (regionCode, width) => {
    const services = createTestServices();
    services.device.setLocale({ regionCode });

    await shareReport(services, await createReport(services, DEFAULT_OPTIONS));

    expect(services.pdfPrinter.jobs).toMatchObject([{ paper: { width } }]);
  });

  test('the file name is neutral', async () => {
    const services = createTestServices();

    await shareReport(services, await createReport(services, DEFAULT_OPTIONS));

    expect(services.fileStore.sharedFiles).toMatchObject([
      { name: 'summary-2027-01-12.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('a failed share leaves no file', async () => {
    const services = createTestServices();
    services.fileStore.shareFile = () => Promise.reject(new Error('No receiver'));

    await expect(shareReport(services, await createReport(services, DEFAULT_OPTIONS))).rejects.toThrow(
      'No receiver',
    );

    expect(services.fileStore.listUris()).toEqual([]);
  });
});
