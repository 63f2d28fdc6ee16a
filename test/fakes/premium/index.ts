import type { CoreFakes } from '../core';
import { createFakeBilling } from './createFakeBilling';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakeTextRecognizer } from './createFakeTextRecognizer';

export const createPremiumFakes = ({ clock, fileStore }: CoreFakes) => ({
  billing: createFakeBilling(clock),
  textRecognizer: createFakeTextRecognizer(fileStore),
  photoPicker: createFakePhotoPicker(async () => {
    const file = await fileStore.writeTemporaryFile('photo.jpg', '');
    return { format: 'photo', file, width: 1200, height: 1600 };
  }),
});
