import { useTranslation } from 'react-i18next';
import { addHotFlash, loadHotFlashes, removeHotFlash } from '../services/journal/hotFlashes';
import type { HotFlash } from '../types/journal';
import type { LocalDate } from '../types/time';
import { useToday } from './useClock';
import { useToast } from './useOverlay';
import { useServiceAction } from './useServiceAction';
import { useServiceQuery } from './useServiceQuery';

type HotFlashCounter = {
  /** Oldest first. Undefined until loaded. */
  hotFlashes: HotFlash[] | undefined;
  /** Adds one at the current time and confirms it with Undo. */
  addHotFlash: () => void;
};

/** The hot flashes of `date`, or of today. */
export const useHotFlashCounter = (date?: LocalDate): HotFlashCounter => {
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const { data: hotFlashes } = useServiceQuery(loadHotFlashes, date ?? today);

  const addWithUndo = () =>
    runAction(async (services) => {
      const { id } = await addHotFlash(services, date);
      services.device.playHaptic();
      showToast({ message: t('journal.hotFlashes.added'), onUndo: () => removeHotFlash(services, id) });
    });

  return { hotFlashes, addHotFlash: addWithUndo };
};
