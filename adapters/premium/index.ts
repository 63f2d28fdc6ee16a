import { Platform } from 'react-native';
import { storeModule } from '../../modules/rondel-billing';
import type { PremiumDependencies } from '../../types/dependencies/premium';
import type { FileStore } from '../../types/files';
import { createBilling } from './createBilling';
import { createTextRecognizer } from './createTextRecognizer';
import { photoPicker } from './photoPicker';

const TERMS_URL = Platform.select({
  ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  default: 'https://play.google.com/about/play-terms/',
});

export const createPremiumAdapters = (fileStore: FileStore): PremiumDependencies => ({
  billing: createBilling(storeModule, TERMS_URL),
  textRecognizer: createTextRecognizer(fileStore),
  photoPicker,
});
