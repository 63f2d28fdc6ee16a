import { BILLING_STATES, createFakeBilling } from '../../test/fakes/premium/createFakeBilling';
import { createBrowserPhotoPicker } from '../scan/createBrowserPhotoPicker';
import { createBrowserTextRecognizer } from '../scan/createBrowserTextRecognizer';
import type { CoreStandIns } from './core';
import { createBrowserStorage } from './createBrowserStorage';

export const createPremiumStandIns = ({ clock, fileStore }: CoreStandIns) => {
  const storage = createBrowserStorage('billing');
  const billing = createFakeBilling(clock, (state) => storage.setItem('state', state));
  billing.setState(BILLING_STATES.find((state) => state === storage.getItem('state')) ?? 'free');
  return {
    billing,
    photoPicker: createBrowserPhotoPicker(fileStore),
    textRecognizer: createBrowserTextRecognizer(fileStore),
  };
};
