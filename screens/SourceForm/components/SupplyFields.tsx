import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/FieldRow';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { REFILL_LIMITS } from '../../../constants/presets';
import { useFormValues } from '../useFormValues';

const MAX_UNIT_TEXT_LENGTH = 7;
const REFILL_CHANGE_COUNT = 1;

/** `hasChanges` is true when doses are days or weeks apart, so that a single one left gives enough time to refill. */
export const SupplyFields = ({ hasChanges }: { hasChanges: boolean }) => {
  const { t } = useTranslation();
  const { values, errors, updateValues } = useFormValues();
  return (
    <Card>
      <SwitchRow
        label={t('routine.form.supply.toggle')}
        value={values.hasSupply}
        onChange={(hasSupply) =>
          updateValues({ hasSupply, ...(hasChanges && { refillAtDoseCount: REFILL_CHANGE_COUNT }) })
        }
      />
      {values.hasSupply && (
        <>
          <FieldRow>
            {(['remainingUnits', 'unitsPerDose'] as const).map((field) => (
              <TextField
                key={field}
                label={t(`routine.form.supply.${field}`)}
                value={values[field]}
                onChangeText={(text) => updateValues({ [field]: text })}
                error={errors[field]?.message}
                inputMode="decimal"
                maxLength={MAX_UNIT_TEXT_LENGTH}
              />
            ))}
          </FieldRow>
          <Text variant="secondary">{t('routine.form.supply.hint')}</Text>
          <SwitchRow
            label={t('routine.form.supply.refill')}
            value={values.hasRefillReminder}
            onChange={(hasRefillReminder) => updateValues({ hasRefillReminder })}
          />
          {values.hasRefillReminder && (
            <Stepper
              label={t('routine.form.supply.refillAt')}
              value={values.refillAtDoseCount}
              {...REFILL_LIMITS}
              onChange={(refillAtDoseCount) => updateValues({ refillAtDoseCount })}
              error={errors.refillAtDoseCount?.message}
            />
          )}
        </>
      )}
    </Card>
  );
};
