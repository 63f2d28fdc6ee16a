import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { describePeriod } from '../../../components/sources/describePeriod';
import { isDeviceType } from '../../../domain/presets/formSetup';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { resumeSource } from '../../../services/sources/pauseSource';
import type { SummaryProps } from '../types';
import { ResumeSheet } from './ResumeSheet';

/** The way out of a running pause, break or stop, and out of one that is only planned. */
export const PauseBanner = ({ summary, today }: SummaryProps) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { runAction } = useServiceAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { source, status, pause, startDate } = summary;
  if (pause === null || status === 'finished' || isDeviceType(source.type)) return null;

  if (status !== 'paused' && status !== 'stopped') {
    return (
      <Banner
        icon={Pause}
        title={t(`routine.pause.planned.${pause.kind}`)}
        message={describePeriod(pause, today, t, formatter)}
      >
        <Button
          label={t('routine.pause.cancelPlan')}
          tone="change"
          isCompact
          onPress={() => runAction((services) => resumeSource(services, source.id))}
        />
      </Banner>
    );
  }

  const message = startDate
    ? t('routine.pause.restartsOn', { date: formatter.formatDate(startDate, 'longWithWeekday') })
    : t('routine.pause.noReminders');
  return (
    <>
      <Banner icon={Pause} message={message}>
        <Button
          label={t(startDate ? 'routine.pause.changeRestart' : 'routine.resume.title')}
          tone="change"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      </Banner>
      {isSheetOpen && <ResumeSheet summary={summary} today={today} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
