import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { describeVisit } from '../../domain/care/describe';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useToast } from '../../hooks/useOverlay';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadUpcomingAppointments } from '../../services/care/appointments';
import { addQuestion } from '../../services/care/questions';
import type { Services } from '../../services/createServices';
import { ChoiceChips } from '../ChoiceChips';
import { Hint } from '../Hint';
import { QuestionSheet } from './QuestionSheet';

const MAX_CHOICE_COUNT = 4;

type Props = {
  onClose: () => void;
  initialText?: string;
  /** Without it, the user chooses among the upcoming visits, and the next one is preselected. */
  appointmentId?: string;
};

export const AddQuestionSheet = ({ onClose, initialText = '', appointmentId }: Props) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const showToast = useToast();
  const [chosenId, setChosenId] = useRetainedState('questionVisitId', appointmentId);
  const { data: visits } = useServiceQuery(loadUpcomingAppointments, MAX_CHOICE_COUNT);

  const saveText = async (services: Services, text: string) => {
    const targetId = chosenId ?? (await loadUpcomingAppointments(services, 1))[0]?.id ?? null;
    await addQuestion(services, text, targetId);
    showToast({ message: t('care.questions.added') });
  };

  const renderTarget = () => {
    if (appointmentId || !visits) return null;
    const choices = visits.map((visit) => ({
      value: visit.id,
      label: describeVisit(visit, today, t, formatter),
    }));
    const [next] = choices;
    if (!next) return <Hint text={t('care.questions.waitingHint')} />;
    if (choices.length === 1) {
      return <Hint icon={CalendarClock} text={t('care.questions.forVisit', { visit: next.label })} />;
    }
    return (
      <ChoiceChips
        label={t('care.questions.visit')}
        tone="appointment"
        choices={choices}
        value={chosenId ?? next.value}
        onChange={setChosenId}
      />
    );
  };

  return (
    <QuestionSheet
      title={t('care.questions.add')}
      initialText={initialText}
      saveText={saveText}
      onClose={onClose}
    >
      {renderTarget()}
    </QuestionSheet>
  );
};
