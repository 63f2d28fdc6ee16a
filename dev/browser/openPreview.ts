import type { Browser, Locator, Page } from 'playwright-core';

export type PreviewOptions = {
  /** Fixture names, separated by commas. Without it, the app starts as a new installation. */
  fixture?: string;
  now?: string;
  textSize?: string;
  language?: string;
  /** Above 820, the panel is shown beside the phone. */
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
};

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** Acts on the app inside the phone frame, by accessible name. A string must match the whole name. */
const createDriver = (page: Page, errors: string[]) => {
  const phone = page.locator('#phone');
  const getControl = (name: string | RegExp): Locator =>
    CONTROL_ROLES.map((role) => phone.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .first();
  const press = async (...names: (string | RegExp)[]) => {
    for (const name of names) await getControl(name).click();
  };
  return {
    page,
    phone,
    /** Uncaught exceptions and console errors so far. */
    errors,
    getControl,
    press,
    typeText: (label: string, text: string) =>
      phone.getByRole('textbox', { name: label, exact: true }).first().fill(text),
    pickDateTime: async (label: string, value: string) => {
      await press(new RegExp(`^${label}, `));
      await phone.getByLabel('Picker value').fill(value);
      await press('OK');
    },
    waitForText: (text: string | RegExp) => phone.getByText(text).filter({ visible: true }).first().waitFor(),
  };
};

export type PreviewDriver = ReturnType<typeof createDriver>;

export const openPreview = async (
  browser: Browser,
  url: string,
  {
    width = 390,
    height = 844,
    deviceScaleFactor = 1,
    now = '2027-01-12T09:41',
    ...parameters
  }: PreviewOptions = {},
): Promise<PreviewDriver> => {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  const query = Object.entries({ now, ...parameters }).filter(([, value]) => value !== undefined);
  await page.goto(`${url}/?${new URLSearchParams(query)}`, { timeout: 120_000 });
  await page.locator('#phone [role=button], #preview-error').first().waitFor({ timeout: 90_000 });
  const [previewError] = await page.locator('#preview-error').allTextContents();
  if (previewError) throw new Error(previewError);
  page.setDefaultTimeout(60_000);
  return createDriver(page, errors);
};
