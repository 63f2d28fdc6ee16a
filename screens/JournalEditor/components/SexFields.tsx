import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { LIBIDO_LEVELS } from '../../../constants/journal';
import type { JournalFormValues } from '../../../domain/journal/journalForm';
import { SPACING } from '../../../theme/tokens';
import { OptionalChoice } from '../../../components/OptionalChoice';

const SEX_CHOICES = ['yes', 'no'] as const;

const toSexChoice = (hadSex: boolean | null) => {
  if (hadSex === null) return null;
  return hadSex ? 'yes' : 'no';
};

export const SexFields = ({ control }: { control: Control<JournalFormValues> }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Controller
        control={control}
        name="libido"
        render={({ field }) => (
          <OptionalChoice<number>
            label={t('journal.libido')}
            choices={LIBIDO_LEVELS.map((value) => ({ value, label: t(`journal.libidoLevels.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field }) => (
          <OptionalChoice
            label={t('journal.sex')}
            choices={SEX_CHOICES.map((value) => ({ value, label: t(`journal.sexChoices.${value}`) }))}
            value={toSexChoice(field.value)}
            onChange={(choice) => field.onChange(choice === null ? null : choice === 'yes')}
          />
        )}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
