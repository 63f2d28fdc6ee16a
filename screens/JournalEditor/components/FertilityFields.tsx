import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { MUCUS_TYPES, OVULATION_TESTS } from '../../../constants/journal';
import type { JournalFormValues } from '../../../domain/journal/journalForm';
import { SPACING } from '../../../theme/tokens';
import type { TemperatureUnit } from '../../../types/preferences';
import { OptionalChoice } from '../../../components/OptionalChoice';

const UNITS: TemperatureUnit[] = ['celsius', 'fahrenheit'];

export const FertilityFields = ({ control }: { control: Control<JournalFormValues> }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Controller
        control={control}
        name="temperatureText"
        render={({ field, fieldState }) => (
          <TextField
            label={t('journal.basalTemp')}
            inputMode="decimal"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            trailing={
              <Controller
                control={control}
                name="temperatureUnit"
                rules={{ deps: 'temperatureText' }}
                render={({ field: unitField }) => (
                  <View style={styles.unit}>
                    <SegmentedControl
                      label={t('journal.temperatureUnit')}
                      choices={UNITS.map((value) => ({
                        value,
                        label: t(`journal.temperatureUnits.${value}`),
                      }))}
                      value={unitField.value}
                      onChange={unitField.onChange}
                    />
                  </View>
                )}
              />
            }
          />
        )}
      />
      <Controller
        control={control}
        name="mucus"
        render={({ field }) => (
          <OptionalChoice
            label={t('journal.mucus')}
            tone="fertile"
            choices={MUCUS_TYPES.map((value) => ({ value, label: t(`journal.mucusTypes.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="ovulationTest"
        render={({ field }) => (
          <OptionalChoice
            label={t('journal.ovulationTest')}
            tone="fertile"
            choices={OVULATION_TESTS.map((value) => ({ value, label: t(`journal.ovulationTests.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: SPACING.lg }, unit: { minWidth: 112, padding: 2 } });
