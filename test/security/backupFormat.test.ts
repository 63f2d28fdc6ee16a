import { createDecipheriv, hkdfSync } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { MAX_BACKUP_FILE_BYTE_LENGTH, MAX_BACKUP_JSON_BYTE_LENGTH } from '../../constants/backup';
import { formatBackupFileName, parseBackupFileName } from '../../domain/backup/fileName';
import { decryptBackup, encryptBackup } from '../../domain/backup/format';
import { createHeader, deriveKey, VERSION_OFFSET } from '../../domain/backup/header';
import { selectRetainedTimes } from '../../domain/backup/retention';
import {
  decodeSyncCode,
  encodeSyncCode,
  findSyncCodeProblem,
  isSyncCodeConfirmation,
} from '../../domain/backup/syncCode';
import { findWebDavUrlProblem, normalizeWebDavUrl } from '../../domain/backup/webDavUrl';
import { createFakeCipher } from '../fakes/security/createFakeCipher';
import { ANOTHER_SYNC_CODE, SYNC_CODE } from './support';

const DAY = 86_400_000;
const SALT = new Uint8Array(32).fill(1);
const CONTENTS = {
  createdAt: 1_799_743_260_000,
  dataset: { schemaVersion: 1, tables: { notes: { columns: ['id', 'text'], rows: [[1, 'Östrogen 💊']] } } },
};
const cipher = createFakeCipher();
const secretArbitrary = fc.uint8Array({ minLength: 16, maxLength: 16 });

const encrypt = (contents = CONTENTS) => encryptBackup(contents, { syncCode: SYNC_CODE, cipher, salt: SALT });
const decrypt = (bytes, syncCode = SYNC_CODE) => decryptBackup(bytes, { syncCode, cipher });

const encryptPayload = async (payload) => {
  const header = createHeader(SYNC_CODE, SALT);
  return Buffer.concat([header, await cipher.encrypt(payload, deriveKey(SYNC_CODE, header), header)]);
};

describe('sync code', () => {
  test('it is read in any letter case, with any separator or none', () => {
    const separatorArbitrary = fc.constantFrom('', ' ', '-', '\n', ' – ', '\u00a0');
    fc.assert(
      fc.property(secretArbitrary, separatorArbitrary, (secret, separator) => {
        const typedCode = ` ${encodeSyncCode(secret).toLowerCase().replaceAll('-', separator)}\n`;
        expect(findSyncCodeProblem(typedCode)).toBeNull();
        expect(decodeSyncCode(typedCode)).toEqual(secret);
      }),
    );
  });

  test('O is read as 0, and l as 1', () => {
    fc.assert(
      fc.property(secretArbitrary, (secret) => {
        expect(decodeSyncCode(encodeSyncCode(secret).replaceAll('0', 'O').replaceAll('1', 'l'))).toEqual(
          secret,
        );
      }),
    );
  });

  test('any one wrong character is reported as a typo', () => {
    const characterArbitrary = fc.constantFrom(...'0123456789ABCDEFGHJKMNPQRSTUVWXYZ');
    fc.assert(
      fc.property(secretArbitrary, fc.nat(31), characterArbitrary, (secret, index, character) => {
        const characters = [...encodeSyncCode(secret).replaceAll('-', '')];
        fc.pre(characters[index] !== character);
        expect(findSyncCodeProblem(characters.with(index, character).join(''))).toBe('typo');
      }),
    );
  });

  test('a missing character is reported as a wrong length', () => {
    expect(findSyncCodeProblem(SYNC_CODE.slice(1))).toBe('length');
  });

  test.each([
    [SYNC_CODE.slice(-4).toLowerCase(), true],
    [SYNC_CODE, true],
    [SYNC_CODE.slice(-3), false],
    [SYNC_CODE.slice(0, 4), false],
    ['', false],
  ])('"%s" confirms the code: %s', (text, isConfirmation) => {
    expect(isSyncCodeConfirmation(text, SYNC_CODE)).toBe(isConfirmation);
  });
});

describe('file format', () => {
  test('Node’s own cryptography decrypts a file by the documented layout', async () => {
    const bytes = await encrypt();

    const key = hkdfSync('sha256', Buffer.alloc(16, 7), bytes.subarray(7, 39), 'rondel backup v1 key', 32);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key), bytes.subarray(55, 67));
    decipher.setAAD(bytes.subarray(0, 55)).setAuthTag(bytes.subarray(-16));
    const payload = Buffer.concat([decipher.update(bytes.subarray(67, -16)), decipher.final()]);

    expect(JSON.parse(gunzipSync(payload).toString())).toEqual(CONTENTS);
  });

  test('contents that span many chunks survive a round trip', async () => {
    const rows = fc.sample(fc.tuple(fc.integer(), fc.string({ unit: 'binary', minLength: 30 })), 1500);
    const contents = {
      ...CONTENTS,
      dataset: { schemaVersion: 1, tables: { notes: { columns: ['a', 'b'], rows } } },
    };

    expect(await decrypt(await encrypt(contents))).toEqual(contents);
  });

  test('another sync code is reported as a wrong code', async () => {
    await expect(decrypt(await encrypt(), ANOTHER_SYNC_CODE)).rejects.toMatchObject({ reason: 'wrongCode' });
  });

  test('a change of any one byte is rejected', async () => {
    const bytes = await encrypt();

    for (const [index, byte] of bytes.entries()) {
      await expect(decrypt(bytes.with(index, byte ^ 1))).rejects.toHaveProperty('reason');
    }
  });

  test('a file that is cut off anywhere after its signature is reported as damaged', async () => {
    const bytes = await encrypt();

    for (let byteLength = VERSION_OFFSET; byteLength < bytes.length; byteLength++) {
      await expect(decrypt(bytes.slice(0, byteLength))).rejects.toMatchObject({ reason: 'damaged' });
    }
  });

  test.each([
    ['invalid JSON', '{'],
    ['no dataset', '{"createdAt":1}'],
    [
      'a short row',
      '{"createdAt":1,"dataset":{"schemaVersion":1,"tables":{"a":{"columns":["b"],"rows":[[]]}}}}',
    ],
    [
      'a nested value',
      '{"createdAt":1,"dataset":{"schemaVersion":1,"tables":{"a":{"columns":["b"],"rows":[[{}]]}}}}',
    ],
  ])('an authentic file with %s is reported as damaged', async (_description, json) => {
    await expect(decrypt(await encryptPayload(gzipSync(json)))).rejects.toMatchObject({ reason: 'damaged' });
  });

  test('a file above the size limit is refused', async () => {
    const bytes = new Uint8Array(MAX_BACKUP_FILE_BYTE_LENGTH + 1);

    await expect(decrypt(bytes)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('a small file that expands beyond the limit is refused', async () => {
    const bytes = await encryptPayload(gzipSync(Buffer.alloc(MAX_BACKUP_JSON_BYTE_LENGTH + 1)));

    await expect(decrypt(bytes)).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});

describe('file name', () => {
  test('parseBackupFileName inverts formatBackupFileName', () => {
    fc.assert(
      fc.property(fc.nat(4e12), fc.stringMatching(/^[0-9a-f]{12}$/), (createdAt, installationId) => {
        const file = { createdAt, installationId };
        expect(parseBackupFileName(formatBackupFileName(file))).toEqual(file);
      }),
    );
  });

  test.each([
    'holiday.jpg',
    'rondel-2027-13-12T084100000Z-ab.rondel',
    'rondel-2027-01-12T084100000Z-ab (1).rondel',
  ])('%s is not a backup name', (name) => expect(parseBackupFileName(name)).toBeNull());
});

test('with any sequence of backups, at most five remain, and one for each age that was ever reached', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 2 * DAY }), { maxLength: 80, size: 'max' }), (gaps) => {
      let times = [0];
      let now = 0;
      for (const gap of gaps) {
        now += gap;
        times = [...selectRetainedTimes(times, now), now];
        expect(times.length).toBeLessThanOrEqual(5);
        for (const age of [DAY, 7 * DAY]) expect(times.some((time) => now - time >= age)).toBe(now >= age);
      }
    }),
  );
});

test('after a month of hourly backups, the day-old one is under two days old, the week-old one under two weeks', () => {
  let times = [];
  for (let now = 0; now <= 30 * DAY; now += DAY / 24) times = [...selectRetainedTimes(times, now), now];

  const ageInDays = times.map((time) => 30 - time / DAY);

  expect(ageInDays.some((age) => age >= 1 && age < 2)).toBe(true);
  expect(ageInDays.some((age) => age >= 7 && age < 14)).toBe(true);
});

describe('WebDAV address', () => {
  test.each([
    [' cloud.example.org/dav/backups ', 'https://cloud.example.org/dav/backups/'],
    ['HTTPS://Cloud.Example.org:8443/My Files//', 'https://cloud.example.org:8443/My%20Files/'],
    ['cloud.example.org:8443', 'https://cloud.example.org:8443/'],
  ])('"%s" is read as %s', (text, expectedUrl) => expect(normalizeWebDavUrl(text)).toBe(expectedUrl));

  test.each([
    ['http://cloud.example.org', 'insecure'],
    ['https://name:secret@cloud.example.org', 'credentials'],
    ['ftp://cloud.example.org', 'invalid'],
    ['https://cloud.example.org/apps/files?dir=/Backups', 'invalid'],
    ['', 'invalid'],
  ])('"%s" is refused as %s', (text, problem) => {
    expect(findWebDavUrlProblem(text)).toBe(problem);
    expect(() => normalizeWebDavUrl(text)).toThrow(RangeError);
  });
});
