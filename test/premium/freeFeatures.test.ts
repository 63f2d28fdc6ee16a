import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['components', 'database', 'domain', 'hooks', 'navigation', 'screens', 'services'];
const PREMIUM_CHECK = /\b(?:PremiumGate|usePremium|loadPremiumStatus|assertPremiumActive|isPremiumActive)\b/;
const PAID_FEATURE_PATH = /premium|insights|labScan|widget/i;

test('only the paid features check for Premium', () => {
  const checkingPaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT, directory), { recursive: true }).map((path) => join(directory, path)),
  ).filter((path) => /\.tsx?$/.test(path) && PREMIUM_CHECK.test(readFileSync(join(ROOT, path), 'utf8')));

  expect(checkingPaths).not.toHaveLength(0);
  expect(checkingPaths.filter((path) => !PAID_FEATURE_PATH.test(path))).toEqual([]);
});
