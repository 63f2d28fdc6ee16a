import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { resumeSource } from '../../../services/sources/pauseSource';
import { getDatePart } from '../../../utils/localDate';
import { getRhythm, isPackType } from '../../../utils/scheduleShape';
import type { SummarySheetProps } from '../types';
import { useScheduleSheet } from '../useScheduleSheet';

export const ResumeSheet = ({
  summary: { source, phase, pause, startDate },
  today,
  onClose,
}: SummarySheetProps) => {
  const { t } = useTranslation();
  const { submit, getError, isSubmitting } = useScheduleSheet(onClose);
  const [restartDate, setRestartDate] = useState(startDate ?? today);
  const [newPackChoice, setNewPackChoice] = useState<boolean | null>(null);
  const hasCycle = isPackType(source.type) || getRhythm(phase.schedule, source.type) === 'sequence';
  // A pause that is ended on the day it began has interrupted nothing, unless a ring or patch was removed.
  const isInterrupted =
    pause !== null && (getDatePart(pause.startsAt) < restartDate || pause.removalDate !== null);
  const startsNewPack = newPackChoice ?? (isInterrupted && pause.startsNewPack);

  return (
    <Sheet title={t('routine.resume.title')} onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t('routine.pause.restartDate')}
        value={restartDate}
        onChange={setRestartDate}
        error={getError('restartBeforeStart')}
      />
      {hasCycle && (
        <SwitchRow
          label={t('routine.resume.newPack')}
          hint={t('routine.resume.newPackHint')}
          value={startsNewPack}
          onChange={setNewPackChoice}
        />
      )}
      <Button
        label={t('common.save')}
        isBusy={isSubmitting}
        onPress={() =>
          submit((services) => resumeSource(services, source.id, { restartDate, startsNewPack }))
        }
      />
    </Sheet>
  );
};
