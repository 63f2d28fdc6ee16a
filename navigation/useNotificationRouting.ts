/** Runs inside the ready navigation container, so only while the app is unlocked and onboarded. */
export const useNotificationRouting = (): void => {};
