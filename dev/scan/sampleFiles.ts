import type { Page } from 'playwright-core';
import type { PreviewDriver } from '../browser/openPreview';

export const SAMPLE_ROWS = [
  { test: 'Estradiol', value: '164', unit: 'pg/mL', range: '100 - 200' },
  { test: 'Testosterone, total', value: '0.42', unit: 'ng/mL', range: '0.08 - 0.48' },
  { test: 'Sex hormone binding globulin', value: '58.1', unit: 'nmol/L', range: '32 - 128' },
  { test: 'Prolactin', value: '18.6', unit: 'ng/mL', range: '4.8 - 23.3' },
  { test: 'Hematocrit', value: '41', unit: '%', range: '36 - 46' },
  { test: 'HIV antibodies', value: 'Negative', unit: '', range: 'Negative' },
];

const createReportHtml = (dateText: string): string => `
  <style>
    body { margin: 48px; font: 15px sans-serif; }
    table { width: 100%; border-spacing: 0; font: inherit; }
    th, td { padding: 8px 24px 8px 0; text-align: left; }
    td:first-child { width: 170px; }
  </style>
  <h2>Example Laboratory</h2>
  <p>12 Harbour Road, Unit 4</p>
  <p>Date of birth: 14 March 1991</p>
  <p>Collected: ${dateText}</p>
  <table>
    <tr><th>Test<th>Result<th>Unit<th>Reference range</tr>
    ${SAMPLE_ROWS.map((row) => `<tr><td>${Object.values(row).join('<td>')}</tr>`).join('')}
  </table>
  <p>Note: please repeat in 12 weeks.</p>`;

const renderHtml = async (driver: PreviewDriver, html: string, capture: (page: Page) => Promise<Buffer>) => {
  const page = await driver.page
    .context()
    .browser()
    ?.newPage({ viewport: { width: 760, height: 600 }, deviceScaleFactor: 2.5 });
  if (!page) throw new Error('The preview has no browser');
  await page.setContent(html);
  const bytes = await capture(page);
  await page.close();
  return bytes;
};

export const printPdf = (driver: PreviewDriver, html: string): Promise<Buffer> =>
  renderHtml(driver, html, (page) => page.pdf({ format: 'A4' }));

export const createSamplePdf = (driver: PreviewDriver, dateText = '4 January 2027'): Promise<Buffer> =>
  printPdf(driver, createReportHtml(dateText));

export const createRotatedPhoto = (driver: PreviewDriver): Promise<Buffer> =>
  renderHtml(driver, `${createReportHtml('4 January 2027')}<style>body { rotate: 2deg; }</style>`, (page) =>
    page.screenshot({ type: 'jpeg' }),
  );

/** The smallest PDF that asks for a password. No password opens it. */
export const PASSWORD_PROTECTED_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[]/Count 0>> endobj
3 0 obj <</Filter/Standard/V 1/R 2/P -4/O<${'11'.repeat(32)}>/U<${'22'.repeat(32)}>>> endobj
trailer <</Root 1 0 R/Encrypt 3 0 R/ID[<33><33>]>>`);

/** Presses the control that opens the file dialog, and answers the dialog with `buffer`. */
export const chooseFile = async (
  driver: PreviewDriver,
  controlName: RegExp,
  buffer: Buffer,
): Promise<void> => {
  const [chooser] = await Promise.all([driver.page.waitForEvent('filechooser'), driver.press(controlName)]);
  await chooser.setFiles({ name: 'report', mimeType: 'application/octet-stream', buffer });
};
