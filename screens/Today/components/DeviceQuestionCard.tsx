import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceChangeSheet, type DeviceOutcome } from '../../../components/doses/DeviceChangeSheet';
import type { Occurrence } from '../../../types/dose';
import { getSourceName } from '../../../utils/sourceName';
import { QuestionCard } from './QuestionCard';

export const DeviceQuestionCard = ({ occurrence: { source, event } }: { occurrence: Occurrence }) => {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<DeviceOutcome | null>(null);

  return (
    <>
      <QuestionCard
        icon={CalendarPlus}
        tone="change"
        title={t('today.deviceQuestion.title')}
        message={t('today.deviceQuestion.message', { name: getSourceName(source, t) })}
        answers={[
          { label: t('today.deviceQuestion.enterDate'), onPress: () => setOutcome('replaced') },
          { label: t('today.deviceQuestion.removed'), onPress: () => setOutcome('removed') },
        ]}
      />
      {outcome && (
        <DeviceChangeSheet
          source={source}
          initialOutcome={outcome}
          initialDoneAt={event?.doneAt}
          onClose={() => setOutcome(null)}
        />
      )}
    </>
  );
};
