import type { Services } from '../createServices';
import { readLockSettings } from './lockSettings';

/** Resolves to true when the lock is off or the user enters the PIN, and to false when they cancel or leave. */
export const requestPinConfirmation = async (services: Services): Promise<boolean> => {
  if (!(await readLockSettings(services))) return true;
  const { store } = services.lockRuntime;
  store.getState().answerPinRequest?.(false);
  return new Promise((resolve) =>
    store.setState({
      answerPinRequest: (isConfirmed) => {
        store.setState({ answerPinRequest: null });
        resolve(isConfirmed);
      },
    }),
  );
};
