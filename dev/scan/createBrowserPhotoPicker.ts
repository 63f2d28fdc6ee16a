import { createFakePhotoPicker } from '../../test/fakes/premium/createFakePhotoPicker';
import type { FileStore } from '../../types/files';
import type { ScanPhoto } from '../../types/scan';

/** The browser's file dialog stands in for both the camera and the photo library. */
export const createBrowserPhotoPicker = (fileStore: FileStore) =>
  createFakePhotoPicker(async (): Promise<ScanPhoto | null> => {
    const file = await fileStore.pickFile(['image/*']);
    if (!file) return null;
    const { width, height } = await createImageBitmap(
      new Blob([new Uint8Array(await fileStore.readBytes(file))]),
    );
    return { format: 'photo', file, width, height };
  });
