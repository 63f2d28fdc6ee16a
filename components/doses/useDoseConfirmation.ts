import { useToast } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useServices';
import { undoDose } from '../../services/doses/recordDose';

/** Returns the function to call once an outcome is committed. It plays the haptic and offers Undo. */
export const useDoseConfirmation = (): ((occurrenceId: string, message: string) => void) => {
  const services = useServices();
  const showToast = useToast();
  return (occurrenceId, message) => {
    services.device.playHaptic();
    showToast({ message, onUndo: () => undoDose(services, occurrenceId) });
  };
};
