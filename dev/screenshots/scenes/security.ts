import { encodeSyncCode } from '../../../domain/backup/syncCode';
import { SAMPLE_PIN, SAMPLE_SYNC_CODE } from '../../fixtures/securityValues';
import type { Scene } from '../types';

const ANOTHER_SYNC_CODE = encodeSyncCode(new Uint8Array(16));

export const SECURITY_SCENES: Scene[] = [
  {
    name: 'security-lock',
    fixture: 'backup,lock',
    prepare: async ({ press }, capture) => {
      await press('1', '2', '3');
      await capture('entry');
      await press('Forgot your PIN?');
      await capture('forgotten');
      await press('Try the PIN again', ...'0'.repeat(30));
    },
  },
  {
    name: 'security-lock-settings',
    fixture: 'backup',
    prepare: async ({ press }, capture) => {
      await press('Settings', /^App lock/);
      await capture('off');
      await press('Set a PIN');
      await capture('setup');
      await press(...SAMPLE_PIN, ...SAMPLE_PIN);
      await capture('on');
      await press('Back', /^Delete all data/);
      await capture('delete');
      await press('Delete all data', 'Delete everything');
    },
  },
  {
    name: 'security-backup-setup',
    fixture: 'lock',
    prepare: async ({ press, typeText }, capture) => {
      await press(...SAMPLE_PIN, 'Settings', /^Backup/);
      await capture('off');
      await press('Set up backup', ...SAMPLE_PIN);
      await capture('location');
      await press(/^Your own server/);
      await typeText('Folder address', 'http://cloud.example.org');
      await press('Connect');
      await capture('server');
      await typeText('Folder address', 'cloud.example.org/dav');
      await typeText('User name', 'sample');
      await typeText('Password', 'sample');
      await press('Connect');
      await capture('code');
      await press('I’ve saved it', 'Turn on backup');
    },
  },
  {
    name: 'security-backup-failing',
    fixture: 'backupFailing',
    prepare: async ({ press }, capture) => {
      await capture('today');
      await press('Settings', /^Backup/);
    },
  },
  {
    name: 'security-restore',
    fixture: 'backup',
    prepare: async ({ press, typeText }, capture) => {
      await press('Settings', /^Backup/);
      await capture('backup');
      await press(/^Show sync code/);
      await capture('sheet');
      await press('Close', 'Restore a backup');
      await capture('location');
      await press(/^Your backup location/);
      await capture('list');
      await press(/From this phone$/);
      await typeText('Sync code', ANOTHER_SYNC_CODE);
      await press('Open backup');
      await capture('wrong-code');
      await typeText('Sync code', SAMPLE_SYNC_CODE);
      await press('Open backup');
    },
  },
  { name: 'security-database-error', fixture: 'lostDatabaseKey' },
];
