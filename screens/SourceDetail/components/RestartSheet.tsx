import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { restartPack } from '../../../services/sources/pauseSource';
import type { SummarySheetProps } from '../types';
import { useScheduleSheet } from '../useScheduleSheet';

export const RestartSheet = ({ title, summary, today, onClose }: SummarySheetProps & { title: string }) => {
  const { t } = useTranslation();
  const { submit, getError, isSubmitting } = useScheduleSheet(onClose);
  const [startDate, setStartDate] = useState(today);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondaryText">{t('routine.restart.message')}</Text>
      <DateTimeField
        mode="date"
        label={t('routine.restart.date')}
        value={startDate}
        onChange={setStartDate}
        error={getError('restartBeforeStart')}
      />
      <Button
        label={t('common.save')}
        isBusy={isSubmitting}
        onPress={() => submit((services) => restartPack(services, summary.source.id, startDate))}
      />
    </Sheet>
  );
};
