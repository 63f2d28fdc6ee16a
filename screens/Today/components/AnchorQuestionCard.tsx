import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { answerAnchorQuestion } from '../../../services/doses/recordChange';
import type { Occurrence } from '../../../types/dose';
import type { LocalDate } from '../../../types/time';
import { getSourceName } from '../../../utils/sourceName';
import { QuestionCard } from './QuestionCard';

type Props = { occurrence: Occurrence; today: LocalDate };

export const AnchorQuestionCard = ({ occurrence: { id, source, dueDate, date }, today }: Props) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { runAction } = useServiceAction();
  const doneDate = formatDate(date, 'shortWithWeekday');
  const saveAnswer = (answer: 'keep' | 'restart') =>
    runAction((services) => answerAnchorQuestion(services, id, answer));

  return (
    <QuestionCard
      icon={CalendarSync}
      tone="change"
      title={t('today.anchorQuestion.title', { name: getSourceName(source, t) })}
      message={t('today.anchorQuestion.message', {
        dueDate: formatDate(dueDate, 'shortWithWeekday'),
        doneDate,
      })}
      answers={[
        { label: t('today.anchorQuestion.keep'), onPress: () => saveAnswer('keep') },
        {
          label:
            date === today
              ? t('today.anchorQuestion.restartToday')
              : t('today.anchorQuestion.restartFrom', { date: doneDate }),
          onPress: () => saveAnswer('restart'),
        },
      ]}
    />
  );
};
