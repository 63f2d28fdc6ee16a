import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { AddQuestionSheet } from '../../../components/care/AddQuestionSheet';
import { QuestionList } from '../../../components/care/QuestionList';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { countOpenQuestions, describeVisit } from '../../../domain/care/describe';
import { useNow, useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToast } from '../../../hooks/useOverlay';
import { useRetainedState } from '../../../hooks/useRetainedState';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { useServices } from '../../../hooks/useServices';
import { moveOpenQuestions } from '../../../services/care/questions';
import type { Appointment } from '../../../types/care';
import { toInstant } from '../../../utils/timeZone';

type Props = { appointment: Appointment };

export const QuestionSection = ({ appointment }: Props) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const { clock } = useServices();
  const [isAdding, setIsAdding] = useRetainedState('isAddingQuestion', false);
  const hasStarted = toInstant(appointment.at, clock.getTimeZone()) <= useNow();
  const hasQuestions = appointment.questions.length > 0;
  const openCount = countOpenQuestions(appointment);
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('care.questions.add'),
    onPress: () => setIsAdding(true),
  };

  const moveToNextVisit = () =>
    runAction(async (services) => {
      const visit = await moveOpenQuestions(services, appointment.id);
      const message = visit
        ? t('care.questions.movedTo', { visit: describeVisit(visit, today, t, formatter) })
        : t('care.questions.waitingHint');
      showToast({ message });
    });

  return (
    <>
      <SectionHeader title={t('care.questions.title')} action={hasQuestions ? addAction : undefined} />
      {hasQuestions ? (
        <QuestionList questions={appointment.questions} />
      ) : (
        <ListCard
          icon={MessageCircleQuestion}
          tone="appointment"
          title={t('care.questions.add')}
          subtitle={t('care.questions.empty')}
          accessibilityLabel={t('care.questions.add')}
          onPress={addAction.onPress}
        />
      )}
      {hasStarted && openCount > 0 && (
        <Button
          label={t('care.questions.moveOpen', { count: openCount })}
          icon={CornerDownRight}
          variant="tonal"
          tone="appointment"
          onPress={moveToNextVisit}
        />
      )}
      {isAdding && <AddQuestionSheet appointmentId={appointment.id} onClose={() => setIsAdding(false)} />}
    </>
  );
};
