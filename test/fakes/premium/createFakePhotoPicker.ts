import type { PhotoPicker } from '../../../types/dependencies/premium';
import { ScanError } from '../../../utils/ScanError';

export const createFakePhotoPicker = (pickPhoto: PhotoPicker['pickPhoto']) => {
  let isCameraAllowed = true;
  let settingsOpenCount = 0;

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
    isCameraAllowed: () => isCameraAllowed,
    setCameraAllowed: (isAllowed: boolean) => void (isCameraAllowed = isAllowed),
    getSettingsOpenCount: () => settingsOpenCount,
  };
};
