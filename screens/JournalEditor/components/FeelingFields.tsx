import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { BodySignPicker } from '../../../components/journal/BodySignPicker';
import { MoodPicker } from '../../../components/journal/MoodPicker';
import { PainSlider } from '../../../components/journal/PainSlider';
import { Text } from '../../../components/Text';
import type { JournalFormValues } from '../../../domain/journal/journalForm';

export const FeelingFields = ({ control }: { control: Control<JournalFormValues> }) => {
  const { t } = useTranslation();
  return (
    <Card title={t('journal.mood')}>
      <Controller
        control={control}
        name="mood"
        render={({ field }) => <MoodPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="pain"
        render={({ field }) => <PainSlider value={field.value} onChange={field.onChange} />}
      />
      <Text variant="cardTitle">{t('journal.bodySigns')}</Text>
      <Controller
        control={control}
        name="bodySigns"
        render={({ field }) => <BodySignPicker value={field.value} onChange={field.onChange} />}
      />
    </Card>
  );
};
