import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ImportedHistory } from '../../../types/imports';
import { useHistorySpan } from '../useHistorySpan';
import { BleedingTimeline } from './BleedingTimeline';
import { HistoryCounts } from './HistoryCounts';
import { ImportErrorBanner } from './ImportErrorBanner';
import { SkippedList } from './SkippedList';

type Props = { frame: StepFrame; history: ImportedHistory; error: unknown; onConfirm: () => void };

export const PreviewStep = ({ frame, history, error, onConfirm }: Props) => {
  const { t } = useTranslation();
  const span = useHistorySpan(history);
  const title = t(span === null ? 'imports.preview.emptyTitle' : 'imports.preview.title');
  useAnnouncement(title);

  if (span === null) {
    return (
      <StepScreen
        frame={frame}
        title={title}
        message={t('imports.preview.emptyMessage')}
        footer={<Button label={t('imports.chooseAnotherFile')} variant="tonal" onPress={frame.onBack} />}
      >
        <SkippedList groups={history.skipped} />
      </StepScreen>
    );
  }

  const assumedCount = history.cycleDays.filter((day) => day.isLevelAssumed).length;
  const excludedCount = history.excludedCycleStartDates.length;
  return (
    <StepScreen
      frame={frame}
      title={title}
      message={span}
      footer={<Button label={t('imports.preview.confirm')} onPress={onConfirm} />}
    >
      <ImportErrorBanner error={error} />
      <HistoryCounts history={history} />
      <BleedingTimeline days={history.cycleDays} />
      {assumedCount > 0 && <Hint text={t('imports.preview.assumedFlow', { count: assumedCount })} />}
      {excludedCount > 0 && <Hint text={t('imports.preview.excludedCycles', { count: excludedCount })} />}
      <SkippedList groups={history.skipped} />
    </StepScreen>
  );
};
