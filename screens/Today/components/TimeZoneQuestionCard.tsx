import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { adoptDeviceTimeZone, keepReminderTimeZone } from '../../../services/reminders/reminderSettings';
import type { TimeZoneQuestion } from '../../../types/dose';
import { getZoneCity } from '../../../utils/getZoneCity';
import { QuestionCard } from './QuestionCard';

export const TimeZoneQuestionCard = ({ question }: { question: TimeZoneQuestion }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { runAction } = useServiceAction();
  const city = getZoneCity(question.reminderTimeZone);

  return (
    <QuestionCard
      icon={Globe}
      tone="appointment"
      title={t('today.timeZoneQuestion.title')}
      message={t('today.timeZoneQuestion.message', { city })}
      answers={[
        {
          label: t('today.timeZoneQuestion.keep', { city, time: formatTime(question.deviceTime) }),
          onPress: () => runAction(keepReminderTimeZone),
        },
        {
          label: t('today.timeZoneQuestion.adopt', { time: formatTime(question.reminderTime) }),
          onPress: () => runAction(adoptDeviceTimeZone),
        },
      ]}
    />
  );
};
