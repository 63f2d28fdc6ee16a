import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Services } from '../../../services/createServices';
import { pauseSource, startFlexibleBreak, stopSource } from '../../../services/sources/pauseSource';
import type { SourceSummary } from '../../../types/dose';
import type { Pause } from '../../../types/schedule';
import type { LocalDate } from '../../../types/time';
import type { SummarySheetProps } from '../types';
import { useScheduleSheet } from '../useScheduleSheet';

/** Whether a ring is in or a patch is on, as far as the schedule and the records tell. */
const isWorn = ({ source, status, lastDone, nextChange }: SourceSummary): boolean =>
  (source.form === 'ring' || source.form === 'patch') &&
  status === 'active' &&
  lastDone?.action !== 'remove' &&
  nextChange?.action !== 'apply';

export const PauseSheet = ({
  kind,
  summary,
  today,
  onClose,
}: SummarySheetProps & { kind: Pause['kind'] }) => {
  const { t } = useTranslation();
  const { submit, getError, isSubmitting } = useScheduleSheet(onClose);
  const [startDate, setStartDate] = useState(today);
  const [restartDate, setRestartDate] = useState<LocalDate | null>(null);
  const [pickedRemovalDate, setPickedRemovalDate] = useState<LocalDate | null>(null);
  const [isRestartMissing, setIsRestartMissing] = useState(false);
  const { id, form } = summary.source;
  const removalDate = isWorn(summary) ? (pickedRemovalDate ?? startDate) : undefined;

  const savePause = (services: Services) => {
    if (kind === 'stop') return stopSource(services, id, { startDate, removalDate });
    if (kind === 'break' && restartDate)
      return startFlexibleBreak(services, id, { startDate, restartDate, removalDate });
    return pauseSource(services, id, { startDate, restartDate: restartDate ?? undefined, removalDate });
  };

  const confirmPause = () => {
    if (kind === 'break' && restartDate === null) setIsRestartMissing(true);
    else submit(savePause);
  };

  return (
    <Sheet title={t(`routine.pause.${kind}.title`)} onClose={onClose}>
      <Text color="secondaryText">{t(`routine.pause.${kind}.message`)}</Text>
      <DateTimeField
        mode="date"
        label={t(`routine.pause.${kind}.startDate`)}
        value={startDate}
        onChange={setStartDate}
      />
      {kind !== 'stop' && (
        <DateTimeField
          mode="date"
          label={t(kind === 'break' ? 'routine.pause.restartDate' : 'routine.pause.optionalRestartDate')}
          value={restartDate}
          minimumDate={startDate}
          onChange={setRestartDate}
          onClear={kind === 'pause' ? () => setRestartDate(null) : undefined}
          error={
            isRestartMissing && !restartDate ? t('routine.form.errors.date') : getError('restartBeforeStart')
          }
        />
      )}
      {removalDate !== undefined && (
        <DateTimeField
          mode="date"
          label={t(form === 'ring' ? 'routine.pause.ringRemoval' : 'routine.pause.patchRemoval')}
          hint={t('routine.pause.removalHint')}
          value={removalDate}
          onChange={setPickedRemovalDate}
          error={getError('removalAfterRestart')}
        />
      )}
      <Button label={t(`routine.pause.${kind}.confirm`)} isBusy={isSubmitting} onPress={confirmPause} />
    </Sheet>
  );
};
