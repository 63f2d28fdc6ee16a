import { requestPinConfirmation } from '../services/lock/requestPinConfirmation';
import { useServices } from './useServices';

/** Returns a function that asks for the PIN again. It resolves to true at once while the lock is off. */
export const usePinConfirmation = (): (() => Promise<boolean>) => {
  const services = useServices();
  return () => requestPinConfirmation(services);
};
