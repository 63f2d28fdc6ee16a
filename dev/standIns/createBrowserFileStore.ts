import { createFakeFileStore } from '../../test/fakes/core/createFakeFileStore';
import type { StoredFile } from '../../types/files';

const chooseFile = (mimeTypes: string[]): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(','),
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

/** Picks with the browser's file dialog, and shares by downloading. */
export const createBrowserFileStore = () => {
  const fileStore = createFakeFileStore();
  return {
    ...fileStore,
    pickFile: async (mimeTypes: string[]) => {
      const file = await chooseFile(mimeTypes);
      return file ? fileStore.writeTemporaryFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
    },
    shareFile: async (file: StoredFile, mimeType: string) => {
      const blob = new Blob([new Uint8Array(await fileStore.readBytes(file))], { type: mimeType });
      Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(blob),
        download: file.name,
      }).click();
    },
  };
};
