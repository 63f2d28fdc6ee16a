import { screenProtection } from '../../adapters/security/screenProtection';

const mockWindow = { isSecure: false };

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
// Like the library, this calls the native module only when the tag is not active.
jest.mock('expo-screen-capture', () => {
  let isTagActive = false;
  return {
    preventScreenCaptureAsync: async () => {
      if (!isTagActive) mockWindow.isSecure = true;
      isTagActive = true;
    },
    allowScreenCaptureAsync: async () => {
      isTagActive = false;
      mockWindow.isSecure = false;
    },
  };
});

test('setEnabled(true) secures the window of a recreated Android activity', async () => {
  await screenProtection.setEnabled(true);
  mockWindow.isSecure = false;

  await screenProtection.setEnabled(true);

  expect(mockWindow.isSecure).toBe(true);
});

test('setEnabled(false) allows capture again', async () => {
  await screenProtection.setEnabled(true);

  await screenProtection.setEnabled(false);

  expect(mockWindow.isSecure).toBe(false);
});
