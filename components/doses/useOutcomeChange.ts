import { useTranslation } from 'react-i18next';
import { useConfirmation, useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { Services } from '../../services/createServices';
import { completeDose, markDoseMissed, skipDose, undoDose } from '../../services/doses/recordDose';
import type { DoseStatus, Occurrence } from '../../types/dose';

type OtherStatus = Exclude<DoseStatus, 'done'>;

const OPERATION_BY_STATUS = { due: undoDose, skipped: skipDose, missed: markDoseMissed };

const restoreRecord = (services: Services, { id, event }: Occurrence): Promise<unknown> => {
  if (!event) return undoDose(services, id);
  const { status, doneAt, site, durationMinutes, note } = event;
  if (status !== 'done') return OPERATION_BY_STATUS[status](services, id);
  return completeDose(services, id, { doneAt: doneAt ?? undefined, site, durationMinutes, note });
};

/** Returns the function behind Skip, Missed and "Mark as not done". */
export const useOutcomeChange = (
  occurrence: Occurrence,
  onClose: () => void,
): ((status: OtherStatus) => void) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  // A completed change or on-demand dose may have moved later dates, which Undo cannot rebuild.
  const isRestorable = occurrence.status !== 'done' || occurrence.cadence === 'daily';

  const confirmRemoval = () =>
    requestConfirmation({
      title: t('doses.sheet.removeRecord.title'),
      message: t('doses.sheet.removeRecord.message'),
      confirmLabel: t('doses.sheet.removeRecord.confirm'),
      isDestructive: true,
    });

  return (status) =>
    runAction(async (services) => {
      if (!isRestorable && !(await confirmRemoval())) return;
      await OPERATION_BY_STATUS[status](services, occurrence.id);
      onClose();
      const onUndo = isRestorable ? () => restoreRecord(services, occurrence) : undefined;
      showToast({ message: t(`doses.toasts.${status}`), onUndo });
    });
};
