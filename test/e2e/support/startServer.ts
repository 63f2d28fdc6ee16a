import { startPreviewServer } from '../../../dev/browser/startPreviewServer';

export default async () => {
  const { url, stop } = await startPreviewServer();
  process.env.PREVIEW_URL = url;
  Object.assign(globalThis, { stopPreviewServer: stop });
};
