import type { Browser } from 'playwright-core';
import { launchChromium } from '../../../dev/browser/launchChromium';
import { openPreview, type PreviewOptions } from '../../../dev/browser/openPreview';

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close());

export const openApp = (options?: PreviewOptions) =>
  openPreview(browser, process.env.PREVIEW_URL ?? '', options);
