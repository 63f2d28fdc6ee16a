import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MILLISECONDS = 500;
const MAX_POLL_COUNT = 240;

const findFreePort = async (): Promise<number> => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
};

/** Waits for the page, then requests its script so that the first page load does not wait for Metro. */
export const waitForBundle = async (url: string): Promise<void> => {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const page = await fetch(url).catch(() => null);
    const scriptPath = (await page?.text())?.match(/<script src="([^"]+)"/)?.[1];
    if (scriptPath) {
      const bundle = await fetch(url + scriptPath);
      const text = await bundle.text();
      if (!bundle.ok) throw new Error(`Bundling failed with status=${bundle.status}: ${text.slice(0, 2000)}`);
      return;
    }
    await setTimeout(POLL_INTERVAL_MILLISECONDS);
  }
  throw new Error(`The preview at url=${url} did not start`);
};

/** Starts `npm run dev` on a free port, without waiting for it. With PREVIEW_URL set, it uses that running preview instead. */
export const startPreviewServer = async (): Promise<{ url: string; stop: () => void }> => {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };

  const port = await findFreePort();
  const server = spawn(process.execPath, [join(__dirname, '../startPreview.js'), '--port', String(port)], {
    stdio: 'ignore',
    env: { ...process.env, CI: '1', BROWSER: 'none', NODE_ENV: 'development' },
  });
  return { url: `http://localhost:${port}`, stop: () => void server.kill() };
};
