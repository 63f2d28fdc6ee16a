import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const METADATA_DIRECTORY = join(__dirname, '../../metadata');

describe.each(readdirSync(METADATA_DIRECTORY))('the store listing in %s', (locale) => {
  test.each([
    ['title.txt', 30],
    ['short_description.txt', 80],
    ['full_description.txt', 4000],
  ])('%s has at most %i characters', (fileName, maxLength) => {
    const text = readFileSync(join(METADATA_DIRECTORY, locale, fileName), 'utf8').trim();

    expect(text.length).toBeLessThanOrEqual(maxLength);
  });
});
