import { File } from 'expo-file-system';
import { rondelNative } from '../../modules/rondel-native';
import type { ActionQueue } from '../../types/dependencies/reminders';
import { deleteFile, getSharedDirectory, writeJsonFile } from './sharedFiles';

const DIRECTORY_NAME = 'actions';

/** Malformed text is returned as it is, so that the reader discards that entry and keeps the others. */
const parseEntry = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
};

/** One JSON file per action. Swift and Kotlin add files to the same directory. */
export const createActionQueue = (): ActionQueue => ({
  append: async (action) =>
    writeJsonFile(getSharedDirectory(DIRECTORY_NAME), `${action.actionId}.json`, action),

  list: async () =>
    getSharedDirectory(DIRECTORY_NAME)
      .list()
      .filter((entry): entry is File => entry instanceof File && entry.name.endsWith('.json'))
      .map((file) => ({ entryId: file.name, content: parseEntry(file.textSync()) })),

  acknowledge: async (entryIds) => {
    const directory = getSharedDirectory(DIRECTORY_NAME);
    for (const entryId of entryIds) deleteFile(directory, entryId);
  },

  // A caller of `append` synchronizes itself, so only entries from native code are reported.
  subscribe: (listener) => {
    const subscription = rondelNative.addListener('onActionQueued', listener);
    return () => subscription.remove();
  },
});
