import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '../..');
const COPIED_PATHS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

/** Runs `expo prebuild` on a temporary copy, because it writes beside its input. */
export const runPrebuild = () => {
  const directory = mkdtempSync(join(tmpdir(), 'rondel-prebuild-'));
  for (const path of COPIED_PATHS)
    cpSync(join(PROJECT_ROOT, path), join(directory, path), { recursive: true });
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'));

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--clean'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'development' },
    stdio: 'pipe',
  });

  return {
    getPath: (path) => join(directory, path),
    readFile: (path) => readFileSync(join(directory, path), 'utf8'),
    remove: () => rmSync(directory, { recursive: true, force: true }),
  };
};
