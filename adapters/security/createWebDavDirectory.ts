import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { strFromU8 } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import { BACKUP_MIME_TYPE, BACKUP_TIMEOUT_MILLISECONDS } from '../../constants/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { assertFileByteLength } from '../../domain/backup/header';
import type { BackupErrorReason, WebDavTarget } from '../../types/backup';
import type { BackupDirectory } from './createBackupStore';

type Method = 'PROPFIND' | 'GET' | 'PUT' | 'DELETE';

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><resourcetype/></prop></propfind>';

const HEADERS_BY_METHOD: Record<Method, Record<string, string>> = {
  PROPFIND: { Depth: '1', 'Content-Type': 'application/xml; charset=utf-8' },
  GET: {},
  PUT: { 'Content-Type': BACKUP_MIME_TYPE },
  DELETE: {},
};

/** Returns null for success. */
const getFailureReason = (method: Method, status: number): BackupErrorReason | null => {
  if (status >= 200 && status < 300) return method === 'PROPFIND' && status !== 207 ? 'notWebDav' : null;
  if (status === 401) return 'unauthorized';
  if (status === 403) return 'refused';
  if (status === 404 && method === 'DELETE') return null;
  if (status === 404 && method === 'GET') return 'fileMissing';
  // A PUT without a parent directory is 409 on Apache and 404 on other servers.
  if (status === 404 || status === 409) return 'directoryMissing';
  if (status === 413 || status === 507) return 'storageFull';
  if (status === 408 || status === 423 || status === 429 || (status >= 500 && status !== 501)) {
    return 'unreachable';
  }
  return 'notWebDav';
};

const readBody = async (response: Response): Promise<Uint8Array> => {
  assertFileByteLength(Number(response.headers.get('Content-Length')));
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteLength = 0;
  for (let result = await reader?.read(); result?.value; result = await reader?.read()) {
    byteLength += result.value.length;
    assertFileByteLength(byteLength);
    chunks.push(result.value);
  }
  return concatBytes(...chunks);
};

/** Servers choose their own namespace prefix. Backup file names need no percent-decoding. */
const parseNames = (xml: string): string[] =>
  DomUtils.getElementsByTagName(
    (tagName) => /(^|:)href$/.test(tagName),
    parseDocument(xml, { xmlMode: true }),
  ).map((element) => DomUtils.textContent(element).trim().split('/').pop() ?? '');

/** `target.url` ends with a slash. */
export const createWebDavDirectory = (
  { url, username, password }: WebDavTarget,
  timeoutMilliseconds = BACKUP_TIMEOUT_MILLISECONDS,
): BackupDirectory => {
  const authorization = `Basic ${base64.encode(utf8ToBytes(`${username}:${password}`))}`;

  const sendRequest = async (method: Method, name: string, body?: BodyInit): Promise<Uint8Array> => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMilliseconds);
    try {
      const response = await fetch(url + name, {
        method,
        body,
        // A copy in the phone's HTTP cache would outlive Delete all data.
        headers: { ...HEADERS_BY_METHOD[method], Authorization: authorization, 'Cache-Control': 'no-store' },
        credentials: 'omit',
        // A redirect could send the password to another host, or over plain HTTP.
        redirect: 'manual',
        signal: controller.signal,
      });
      const reason = getFailureReason(method, response.status);
      if (reason) throw new BackupError(reason, `method=${method}, status=${response.status}`);
      return await readBody(response);
    } catch (error) {
      const reason = controller.signal.aborted ? 'timeout' : 'unreachable';
      // Releases the connection when the body was not read to its end.
      controller.abort();
      throw error instanceof BackupError ? error : new BackupError(reason, `method=${method}`, error);
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    listNames: async () => parseNames(strFromU8(await sendRequest('PROPFIND', '', PROPFIND_BODY))),
    readFile: (name) => sendRequest('GET', name),
    writeFile: async (name, bytes) => void (await sendRequest('PUT', name, new Uint8Array(bytes))),
    deleteFile: async (name) => void (await sendRequest('DELETE', name)),
  };
};
