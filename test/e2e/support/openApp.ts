import type { Browser } from 'playwright-core';
import { launchChromium } from '../../../dev/browser/launchChromium';
import { openPreview, type PreviewOptions } from '../../../dev/browser/openPreview';
import { waitForBundle } from '../../../dev/browser/startPreviewServer';

const BUNDLE_TIMEOUT_MILLISECONDS = 600_000;

const url = process.env.PREVIEW_URL ?? '';
let browser: Browser;

// Metro starts together with the test run, and needs minutes on an empty cache.
beforeAll(async () => {
  await waitForBundle(url);
  browser = await launchChromium();
}, BUNDLE_TIMEOUT_MILLISECONDS);

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close());

export const openApp = (options?: PreviewOptions) => openPreview(browser, url, options);
