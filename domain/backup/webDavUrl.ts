export type WebDavUrlProblem = 'invalid' | 'insecure' | 'credentials';

const parseUrl = (text: string): URL | null => {
  const address = text.trim();
  try {
    return new URL(/^[a-z][a-z0-9+.-]*:\/\//i.test(address) ? address : `https://${address}`);
  } catch {
    return null;
  }
};

export const findWebDavUrlProblem = (text: string): WebDavUrlProblem | null => {
  const url = parseUrl(text);
  if (url?.protocol === 'http:') return 'insecure';
  if (url?.protocol !== 'https:' || url.search) return 'invalid';
  return url.username || url.password ? 'credentials' : null;
};

/** Returns the directory's HTTPS URL with a trailing slash. An address without a scheme is read as HTTPS. */
export const normalizeWebDavUrl = (text: string): string => {
  const url = parseUrl(text);
  const problem = findWebDavUrlProblem(text);
  if (!url || problem) throw new RangeError(`Invalid WebDAV URL: problem=${problem}`);
  return `${url.origin}${url.pathname.replace(/\/+$/, '')}/`;
};
