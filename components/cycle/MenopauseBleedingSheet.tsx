import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import type { LocalDate } from '../../types/time';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { AddQuestionSheet } from '../care/AddQuestionSheet';
import { Sheet } from '../Sheet';
import { useCycleText } from './useCycleText';

type Props = { date: LocalDate; onClose: () => void };

export const MenopauseBleedingSheet = ({ date, onClose }: Props) => {
  const { t, term, formatter } = useCycleText();
  const [isAddingQuestion, setIsAddingQuestion] = useState(false);

  if (isAddingQuestion) {
    const question = t('cycle.menopause.question', { term, date: formatter.formatDate(date) });
    return <AddQuestionSheet initialText={question} onClose={onClose} />;
  }
  return (
    <Sheet title={term} onClose={onClose}>
      <Banner icon={Stethoscope} tone="appointment" message={t('cycle.menopause.bleedingNotice')} />
      <Button label={t('cycle.menopause.addQuestion')} onPress={() => setIsAddingQuestion(true)} />
      <Button label={t('cycle.menopause.notNow')} variant="tonal" onPress={onClose} />
    </Sheet>
  );
};
