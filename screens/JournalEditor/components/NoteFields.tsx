import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { LabelPicker } from '../../../components/journal/LabelPicker';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { JournalFormValues } from '../../../domain/journal/journalForm';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadTagOptions } from '../../../services/journal/labels';

const FEATURED_TAG_COUNT = 10;

export const NoteFields = ({ control }: { control: Control<JournalFormValues> }) => {
  const { t } = useTranslation();
  const { data: tagOptions = [] } = useServiceQuery(loadTagOptions);
  return (
    <Card title={t('journal.note')}>
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            label={t('journal.note')}
            isLabelHidden
            placeholder={t('journal.editor.notePlaceholder')}
            multiline
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Text variant="cardTitle">{t('journal.tags')}</Text>
      <Controller
        control={control}
        name="tags"
        render={({ field }) => (
          <LabelPicker
            options={tagOptions}
            featuredNames={tagOptions.slice(0, FEATURED_TAG_COUNT).map(({ name }) => name)}
            value={field.value}
            onChange={field.onChange}
            addLabel={t('journal.newTag')}
            addTitle={t('journal.newTag')}
          />
        )}
      />
    </Card>
  );
};
