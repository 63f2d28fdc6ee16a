// Serves the browser preview. Arguments go to `expo start`, such as `--port 8090`.
const { spawn } = require('node:child_process');

const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', '--localhost', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env } },
);

expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
