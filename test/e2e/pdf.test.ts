import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { launchChromium } from '../../dev/browser/launchChromium';
import { CARE_FIXTURES } from '../../dev/fixtures/care';
import { createDefaultExportOptions } from '../../domain/export/options';
import { createReport } from '../../services/export/createReport';
import { addPrivateRecords, addPublicRecords, NOTE_MARKERS, SEX_MARKERS } from '../export/markedRecords';
import { createTestServices } from '../support/createTestServices';

const POINTS_PER_INCH = 72;

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

const printReport = async (services, options) => {
  const { html, paper } = await createReport(services, {
    ...createDefaultExportOptions('2027-01-12'),
    ...options,
  });
  const page = await browser.newPage();
  await page.setContent(html);
  const bytes = await page.pdf({
    width: `${paper.width / POINTS_PER_INCH}in`,
    height: `${paper.height / POINTS_PER_INCH}in`,
  });
  const pages = JSON.parse(
    execFileSync(process.execPath, [join(__dirname, 'support/readPdf.mjs')], { input: bytes }),
  );
  return { page, paper, pages, text: pages.map(({ text }) => text).join('\n') };
};

test('the printed default PDF has questions first and no notes or sex', async () => {
  const services = createTestServices();
  await addPublicRecords(services);
  await addPrivateRecords(services);

  const { pages, text } = await printReport(services);

  expect(pages[0].text).toMatch(/My questions.*my-question.*Methods and medications/s);
  expect([...NOTE_MARKERS, ...SEX_MARKERS].filter((marker) => text.includes(marker))).toEqual([]);
});

test('markup, emoji and right-to-left text print as typed', async () => {
  const services = createTestServices();
  const texts = { question: '<script>alert(1)</script> & more', label: 'מרפאה', result: 'Clear 🎉' };
  await addPublicRecords(services, (field) => texts[field] ?? field);

  const { page, text } = await printReport(services);

  expect(text).toContain(texts.question);
  expect(text).toContain(texts.label);
  // A PDF's text holds an emoji only where an emoji font is installed.
  expect(await page.innerText('body')).toContain(texts.result);
});

test('long unbroken text stays within the margins', async () => {
  const services = createTestServices();
  await addPublicRecords(services, () => 'W'.repeat(40));

  const { pages, paper } = await printReport(services);

  expect(Math.max(...pages.map(({ rightEdge }) => rightEdge))).toBeLessThanOrEqual(
    paper.width - paper.margin + 1,
  );
});

test('ten years fit on a few pages', async () => {
  const services = createTestServices();
  await CARE_FIXTURES.careTenYears(services);

  const { pages, text } = await printReport(services, { startDate: '2017-01-12' });

  expect(text).toContain('Month by month');
  expect(pages.length).toBeLessThanOrEqual(7);
});
