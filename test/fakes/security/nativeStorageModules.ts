const createNativeState = () => ({
  /** By URI. A document of a provider has an opaque URI and a separate display name. */
  localFiles: new Map<string, { bytes: Uint8Array; displayName?: string }>(),
  cloudFiles: new Map<string, Uint8Array>(),
  requestedDownloads: [] as string[],
  isAvailable: true,
  isFull: false,
  onListing: () => {},
});

export const nativeState = createNativeState();

export const resetNativeState = () => void Object.assign(nativeState, createNativeState());

const getExisting = <Value>(files: Map<string, Value>, key: string): Value => {
  const value = files.get(key);
  if (!value) throw new Error(`No file with key=${key}`);
  return value;
};

class File {
  readonly uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  get exists() {
    return nativeState.localFiles.has(this.uri);
  }
  get size() {
    return getExisting(nativeState.localFiles, this.uri).bytes.length;
  }
  async bytes() {
    return getExisting(nativeState.localFiles, this.uri).bytes;
  }
  write(bytes: Uint8Array) {
    if (nativeState.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
    nativeState.localFiles.set(this.uri, { ...nativeState.localFiles.get(this.uri), bytes });
  }
  delete() {
    getExisting(nativeState.localFiles, this.uri);
    nativeState.localFiles.delete(this.uri);
  }
}

class Directory {
  static async pickDirectoryAsync() {
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }
  get exists() {
    return nativeState.isAvailable;
  }
  list() {
    const files = [...nativeState.localFiles.keys()].map((uri) => new File(uri));
    nativeState.onListing();
    return files;
  }
  info() {
    return { files: [...nativeState.localFiles.values()].map(({ displayName }) => displayName) };
  }
  createFile(displayName: string) {
    const file = new File(`content://provider/tree/1/document/${nativeState.localFiles.size}`);
    nativeState.localFiles.set(file.uri, { bytes: new Uint8Array(), displayName });
    return file;
  }
}

export const fileSystemModule = { File, Directory, Paths: { cache: 'file:///App%20Data/Caches' } };

const toUri = (path: string) => `file://${encodeURI(path)}`;

class CloudStorage {
  isCloudAvailable = async () => nativeState.isAvailable;
  exists = async (name: string) => nativeState.cloudFiles.has(name);
  readdir = async () => [...nativeState.cloudFiles.keys()];
  stat = async (name: string) => ({ size: getExisting(nativeState.cloudFiles, name).length });
  triggerSync = async (name: string) => nativeState.requestedDownloads.push(name);
  unlink = async (name: string) =>
    getExisting(nativeState.cloudFiles, name) && nativeState.cloudFiles.delete(name);
  uploadFile = async (name: string, path: string) =>
    nativeState.cloudFiles.set(name, getExisting(nativeState.localFiles, toUri(path)).bytes);
  downloadFile = async (name: string, path: string) =>
    nativeState.localFiles.set(toUri(path), { bytes: getExisting(nativeState.cloudFiles, name) });
}

export const cloudStorageModule = {
  CloudStorage,
  CloudStorageProvider: { ICloud: 'icloud' },
  CloudStorageScope: { AppData: 'app_data' },
};
