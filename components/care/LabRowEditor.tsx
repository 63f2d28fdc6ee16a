import X from 'lucide-react-native/icons/x';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { suggestLabTests } from '../../domain/care/suggestLabTests';
import { SPACING } from '../../theme/tokens';
import type { LabReportInput, LabRow, LabTest } from '../../types/care';
import { joinParts } from '../../utils/joinParts';
import { Card } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { FieldRow } from '../FieldRow';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FormTextField } from './FormFields';

type Props = {
  index: number;
  /** Earlier tests, whose names are suggested. */
  knownTests?: LabTest[];
  onRemove?: () => void;
};

/** One result. It must be inside the FormProvider of a LabReportInput. */
export const LabRowEditor = ({ index, knownTests = [], onRemove }: Props) => {
  const { t } = useTranslation();
  const { control, getValues, setValue, formState } = useFormContext<LabReportInput>();
  const testName = useWatch({ control, name: `rows.${index}.test` }) ?? '';
  const usedNames = getValues('rows').map(({ test }) => test);
  const suggestions = suggestLabTests(knownTests, testName, usedNames);
  const number = index + 1;

  // The range is not copied, because it differs between laboratories.
  const applySuggestion = ({ test, unit }: LabRow) => {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue(`rows.${index}.test`, test, options);
    if (!getValues(`rows.${index}.unit`)) setValue(`rows.${index}.unit`, unit, options);
  };

  const renderField = (fieldName: keyof LabRow) => (
    <FormTextField
      control={control}
      name={`rows.${index}.${fieldName}`}
      label={t(`care.labs.${fieldName}`)}
      accessibilityLabel={t('care.labs.rowField', { field: t(`care.labs.${fieldName}`), number })}
      autoCapitalize={fieldName === 'test' ? 'sentences' : 'none'}
      autoCorrect={false}
      spellCheck={false}
    />
  );

  return (
    <Card>
      <View style={styles.titleRow}>
        <Text variant="cardTitle" role="heading">
          {t('care.labs.row', { number })}
        </Text>
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              label={t('care.labs.removeRow', { number })}
              icon={X}
              color="secondaryText"
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      {renderField('test')}
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((row) => (
            <Chip
              key={row.test}
              role="button"
              label={joinParts([row.test, row.unit])}
              onPress={() => applySuggestion(row)}
            />
          ))}
        </ChipGroup>
      )}
      <FieldRow>
        {renderField('value')}
        {renderField('unit')}
      </FieldRow>
      {renderField('range')}
    </Card>
  );
};

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  removeButton: { margin: -SPACING.md },
});
