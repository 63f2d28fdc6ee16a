import { useState, type ReactNode } from 'react';
import { useToast } from '../../hooks/useOverlay';
import { useProfile } from '../../hooks/useProfile';
import { useServiceAction } from '../../hooks/useServiceAction';
import { saveBleeding, undoBleedingChange, type BleedingEdit } from '../../services/cycle/bleeding';
import type { LocalDate } from '../../types/time';
import { GapQuestionSheet } from './GapQuestionSheet';
import { MenopauseBleedingSheet } from './MenopauseBleedingSheet';
import { useCycleText } from './useCycleText';

type FollowUp = { kind: 'gap' } | { kind: 'menopause'; date: LocalDate };

type BleedingLogger = {
  logBleeding: (edits: BleedingEdit[]) => void;
  /** The sheet that a saved change calls for, or null. The caller renders it. */
  followUpSheet: ReactNode;
};

/** Saves bleeding and confirms it with Undo. `onFinish` is called after the save and any follow-up. */
export const useBleedingLogger = (onFinish: () => void): BleedingLogger => {
  const { t, term } = useCycleText();
  const { lifeStage } = useProfile();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const [followUp, setFollowUp] = useState<FollowUp | null>(null);

  const logBleeding = (edits: BleedingEdit[]) =>
    runAction(async (services) => {
      const change = await saveBleeding(services, edits);
      const loggedDates = edits.filter((edit) => edit.bleeding !== null).map((edit) => edit.date);
      services.device.playHaptic();
      showToast({
        message: t(loggedDates.length > 0 ? 'cycle.bleeding.saved' : 'cycle.bleeding.removed', { term }),
        onUndo: () => undoBleedingChange(services, change),
      });
      const latestDate = loggedDates.sort().at(-1);
      if (lifeStage === 'menopause' && latestDate) setFollowUp({ kind: 'menopause', date: latestDate });
      else if (change.newGap) setFollowUp({ kind: 'gap' });
      else onFinish();
    });

  const followUpSheet =
    followUp &&
    (followUp.kind === 'gap' ? (
      <GapQuestionSheet onClose={onFinish} />
    ) : (
      <MenopauseBleedingSheet date={followUp.date} onClose={onFinish} />
    ));

  return { logBleeding, followUpSheet };
};
