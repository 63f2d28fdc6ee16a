// Replaces the native side of the libraries that the Android adapters call. Import it before any adapter.
import * as mockFs from 'node:fs';
import * as mockPath from 'node:path';
import { createTemporaryDirectory } from '../support/createTestServices';

const createSystemState = () => ({
  sharedDirectory: createTemporaryDirectory(),
  permission: { status: 'granted', granted: true, canAskAgain: true },
  canScheduleExactAlarms: true,
  pendingRequests: new Map(),
  presentedRequests: new Map(),
  channels: new Map(),
  categories: new Map(),
  responseListeners: new Set(),
  lastResponse: null,
  definedTasks: new Map(),
  registeredTaskNames: [],
  headlessTasks: new Map(),
  widgetTrees: new Map(),
});

const mockSystem = {} as ReturnType<typeof createSystemState>;
export const system = mockSystem;

beforeEach(() => void Object.assign(mockSystem, createSystemState()));

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: (name, getTask) => mockSystem.headlessTasks.set(name, getTask()) },
  NativeModules: {
    AndroidWidget: {
      getWidgetInfo: async (widgetName) => [
        { widgetName, widgetId: 1, width: widgetName === 'RondelSmall' ? 158 : 338, height: 158 },
      ],
      drawWidgetById: (trees, widgetName) => mockSystem.widgetTrees.set(widgetName, trees),
    },
  },
}));

jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: async () => mockSystem.canScheduleExactAlarms,
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => mockSystem.definedTasks.set(name, task),
}));

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id, channel) => mockSystem.channels.set(id, channel),
  setNotificationCategoryAsync: async (id, actions) => mockSystem.categories.set(id, actions),
  getPermissionsAsync: async () => mockSystem.permission,
  scheduleNotificationAsync: async (request) => mockSystem.pendingRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => mockSystem.pendingRequests.delete(id),
  getAllScheduledNotificationsAsync: async () => [...mockSystem.pendingRequests.values()],
  getPresentedNotificationsAsync: async () =>
    [...mockSystem.presentedRequests.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id) => mockSystem.presentedRequests.delete(id),
  registerTaskAsync: async (name) => mockSystem.registeredTaskNames.push(name),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => void (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    mockSystem.responseListeners.add(listener);
    return { remove: () => mockSystem.responseListeners.delete(listener) };
  },
}));

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, ...names) {
      this.path = mockPath.join(parent.path ?? parent, ...names);
      this.name = mockPath.basename(this.path);
    }

    get exists() {
      return mockFs.existsSync(this.path);
    }
  }
  class File extends Entry {
    write = (text) => mockFs.writeFileSync(this.path, text);
    textSync = () => mockFs.readFileSync(this.path, 'utf8');
    moveSync = (destination) => mockFs.renameSync(this.path, destination.path);
    delete = () => mockFs.unlinkSync(this.path);
  }
  class Directory extends Entry {
    create = () => mockFs.mkdirSync(this.path, { recursive: true });
    list = () => mockFs.readdirSync(this.path).map((name) => new File(this, name));
  }
  return { File, Directory };
});

jest.mock('../../modules/rondel-native', () => ({
  rondelNative: {
    get sharedDirectoryUri() {
      return mockSystem.sharedDirectory;
    },
  },
}));
