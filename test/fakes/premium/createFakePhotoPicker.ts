import type { PhotoPicker } from '../../../types/dependencies/premium';
import type { FileStore } from '../../../types/files';
import type { ScanPhoto } from '../../../types/scan';
import { ScanError } from '../../../utils/ScanError';

export const createFakePhotoPicker = (fileStore: FileStore) => {
  let isCameraAllowed = true;
  let settingsOpenCount = 0;

  const pickPhoto = async (): Promise<ScanPhoto> => {
    const file = await fileStore.writeTemporaryFile('photo.jpg', '');
    return { format: 'photo', file, width: 1200, height: 1600 };
  };

  const picker: PhotoPicker = {
    pickPhoto,
    takePhoto: async () => {
      if (!isCameraAllowed) throw new ScanError('cameraDenied', 'isCameraAllowed=false');
      return pickPhoto();
    },
    openSettings: async () => void (settingsOpenCount += 1),
  };

  return {
    ...picker,
    setCameraAllowed: (isAllowed: boolean) => void (isCameraAllowed = isAllowed),
    getSettingsOpenCount: () => settingsOpenCount,
  };
};
