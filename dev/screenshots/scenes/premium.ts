import type { PreviewDriver } from '../../browser/openPreview';
import { chooseFile, createSamplePdf, PASSWORD_PROTECTED_PDF } from '../../scan/sampleFiles';
import type { Scene } from '../types';

const openPremium = (driver: PreviewDriver) => driver.press('Settings', /^Premium/);
const openInsights = (driver: PreviewDriver) => driver.press('Care', /^Insights/);
const openScan = (driver: PreviewDriver) => driver.press('Care', /^Lab results/, /^Scan/);

const scrollToText = (driver: PreviewDriver, text: string) =>
  driver.phone
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

export const PREMIUM_SCENES: Scene[] = [
  {
    name: 'premium-offer',
    fixture: 'empty',
    prepare: async (driver, capture) => {
      await openInsights(driver);
      await capture('upsell');
      await driver.press('See Premium');
      await capture('top');
      await driver.press(/^Subscribe/);
      await capture('subscribed');
      await scrollToText(driver, 'Terms of use');
    },
  },
  { name: 'premium-cancelled', fixture: 'premium-cancelled', prepare: openPremium },
  { name: 'premium-pending', fixture: 'premium-pending', prepare: openPremium },
  { name: 'premium-offline', fixture: 'premium-offline', prepare: openPremium },
  { name: 'premium-lapsed', fixture: 'premium-lapsed', prepare: openScan },
  {
    name: 'insights-filled',
    fixture: 'insights',
    prepare: async (driver, capture) => {
      await openInsights(driver);
      await capture('cycles');
      await scrollToText(driver, 'Trends');
      await driver.phone.getByRole('img', { name: /^Mood/ }).click();
      await capture('trends');
      await scrollToText(driver, 'Dose changes');
    },
  },
  { name: 'insights-empty', fixture: 'premium', prepare: openInsights },
  { name: 'insights-menopause', fixture: 'insights-menopause', prepare: openInsights },
  {
    name: 'scan',
    fixture: 'premium',
    prepare: async (driver, capture) => {
      await openScan(driver);
      await capture('sources');
      await chooseFile(driver, /^Choose a PDF/, PASSWORD_PROTECTED_PDF);
      await driver.waitForText('That PDF has a password');
      await capture('password');
      await chooseFile(driver, /^Choose a PDF/, await createSamplePdf(driver));
      await driver.waitForText('Check the results');
      await capture('review');
      await driver.press(/^Testosterone/);
    },
  },
  {
    name: 'scan-ambiguous-date',
    fixture: 'premium',
    prepare: async (driver) => {
      await openScan(driver);
      await chooseFile(driver, /^Choose a PDF/, await createSamplePdf(driver, '4/6/2026'));
      await driver.press(/^Save/, 'Zoom in');
    },
  },
];
