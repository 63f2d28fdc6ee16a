import type { BackupBlob, BackupFile, BackupTarget } from '../backup';
import type { BiometricKind } from '../lock';
import type { Instant } from '../time';

export interface BiometricAuthenticator {
  /** Returns null when no strong biometric is enrolled. */
  getKind(): Promise<BiometricKind | null>;
  /** Resolves to false when the user cancels or is not recognized. The phone's passcode is not accepted. */
  authenticate(labels: { prompt: string; cancel: string }): Promise<boolean>;
}

export interface ScreenProtection {
  /** Hides the app's contents in the app switcher. On Android, this also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** AES-256-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encrypt(plaintext: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when authentication fails. */
  decrypt(sealedBytes: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** The backups at one target. Known failures reject with a BackupError. */
export interface BackupStore {
  /** Writes a new file and reads it back. */
  put(blob: BackupBlob): Promise<void>;
  get(file: BackupFile): Promise<Uint8Array>;
  /** Lists the files of every installation, the newest first. */
  listBackups(): Promise<BackupFile[]>;
  lastBackupAt(): Promise<Instant | null>;
  delete(file: BackupFile): Promise<void>;
}

export interface BackupTargets {
  /** The target that this platform offers beside WebDAV. */
  readonly platformKind: 'iCloud' | 'directory';
  /** Opens the directory picker where there is one. Returns null when the user cancels. */
  choosePlatformTarget(): Promise<BackupTarget | null>;
  openStore(target: BackupTarget): BackupStore;
}

export type SecurityDependencies = {
  biometricAuthenticator: BiometricAuthenticator;
  screenProtection: ScreenProtection;
  cipher: Cipher;
  backupTargets: BackupTargets;
  copyText: (text: string) => Promise<void>;
};
