import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { addJournalEntry, removeJournalEntry } from '../../services/journal/journalEntries';
import type { JournalEntryInput } from '../../types/journal';

/** Returns a function that saves a new entry, confirms it with Undo and then calls `onSaved`. */
export const useEntryLogger = (onSaved: () => void) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  return (input: Partial<JournalEntryInput>) =>
    runAction(async (services) => {
      const entry = await addJournalEntry(services, input);
      services.device.playHaptic();
      showToast({ message: t('journal.toasts.saved'), onUndo: () => removeJournalEntry(services, entry.id) });
      onSaved();
    });
};
