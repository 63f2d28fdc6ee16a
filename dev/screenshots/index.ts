// Usage: npm run screenshots -- [NAME_PREFIX...] [--width 320] [--height 1400] [--large-text] [--light-only]
// With --language de, it captures the scenes of createTranslatedScenes.ts in that language instead.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../browser/launchChromium';
import { openPreview } from '../browser/openPreview';
import { startPreviewServer, waitForBundle } from '../browser/startPreviewServer';
import { createTranslatedScenes } from './createTranslatedScenes';
import { SCENES } from './scenes';
import type { Scene } from './types';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const RENDER_DELAY_MILLISECONDS = 400;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string' },
    height: { type: 'string' },
    language: { type: 'string' },
    'large-text': { type: 'boolean' },
    'light-only': { type: 'boolean' },
  },
});

const colorSchemes = options['light-only'] ? (['light'] as const) : (['light', 'dark'] as const);
const variantSuffix = `${options.language ? `.${options.language}` : ''}${options.width ? `.${options.width}` : ''}${options['large-text'] ? '.large' : ''}`;

const captureScene = async (
  browser: Browser,
  url: string,
  { name, prepare, ...scene }: Scene,
): Promise<void> => {
  const driver = await openPreview(browser, url, {
    ...scene,
    deviceScaleFactor: 2,
    width: scene.width ?? (Number(options.width) || undefined),
    height: Number(options.height) || scene.height,
    language: options.language,
    textSize: options['large-text'] ? 'largest' : undefined,
  });
  const { page } = driver;

  const saveImages = async (baseName: string) => {
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MILLISECONDS);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${baseName}${variantSuffix}.${colorScheme}.png`),
      });
    }
  };

  try {
    await prepare?.(driver, (suffix) => saveImages(`${name}-${suffix}`));
  } finally {
    await saveImages(name);
    await page.close();
    for (const error of new Set(driver.errors)) console.error(`${name}: ${error.slice(0, 400)}`);
  }
};

const captureScenes = async (): Promise<void> => {
  const scenes = (options.language ? createTranslatedScenes(options.language) : SCENES).filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  const browser = await launchChromium();
  const server = await startPreviewServer();
  process.once('exit', server.stop);
  await waitForBundle(server.url);
  for (const scene of scenes) {
    await captureScene(browser, server.url, scene).catch((error: unknown) => {
      console.error(`${scene.name} failed: ${String(error).slice(0, 600)}`);
      process.exitCode = 1;
    });
  }
  await browser.close();
  server.stop();
  console.log(`Captured ${scenes.length} scenes in ${OUTPUT_DIRECTORY}`);
};

captureScenes().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
