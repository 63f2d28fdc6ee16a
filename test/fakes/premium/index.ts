import type { CoreFakes } from '../core';
import { createFakeBilling } from './createFakeBilling';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakeTextRecognizer } from './createFakeTextRecognizer';

export const createPremiumFakes = ({ clock, fileStore }: CoreFakes) => ({
  billing: createFakeBilling(clock),
  textRecognizer: createFakeTextRecognizer(fileStore),
  photoPicker: createFakePhotoPicker(fileStore),
});
