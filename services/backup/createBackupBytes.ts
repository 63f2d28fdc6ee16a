import { encryptBackup } from '../../domain/backup/format';
import { SALT_BYTE_LENGTH } from '../../domain/backup/header';
import type { BackupContents } from '../../types/backup';
import type { Services } from '../createServices';
import { yieldToUi } from '../yieldToUi';

export const createBackupBytes = (
  services: Services,
  contents: BackupContents,
  syncCode: string,
): Promise<Uint8Array> =>
  encryptBackup(contents, {
    syncCode,
    cipher: services.cipher,
    salt: services.getRandomBytes(SALT_BYTE_LENGTH),
    onChunk: () => yieldToUi(services),
  });
