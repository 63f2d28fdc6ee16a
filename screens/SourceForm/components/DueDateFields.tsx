import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/DateTimeField';
import { LifetimeChips } from '../../../components/doses/LifetimeChips';
import { isDeviceType } from '../../../domain/presets/formSetup';
import { usePhaseValues } from '../useFormValues';

/** The one date of a `once` schedule. For an implant or an IUD, the user enters the lifetime. */
export const DueDateFields = () => {
  const { t } = useTranslation();
  const { setup, values, errors, phase, phaseErrors, updatePhase, updateValues } = usePhaseValues();
  const { today } = setup.context;
  const isDevice = isDeviceType(setup.preset.type);
  const isNew = setup.edit === null;
  return (
    <>
      {isDevice && (isNew || values.lastDoneDate !== null) && (
        <DateTimeField
          mode="date"
          label={t('routine.form.device.insertedOn')}
          value={values.lastDoneDate}
          maximumDate={today}
          onChange={(lastDoneDate) => updateValues({ lastDoneDate })}
          onClear={isNew ? () => updateValues({ lastDoneDate: null }) : undefined}
          error={errors.lastDoneDate?.message}
        />
      )}
      <DateTimeField
        mode="date"
        label={t(isDevice ? 'routine.form.device.replaceBy' : 'common.date')}
        hint={isDevice ? t('routine.form.device.replaceByHint') : undefined}
        value={phase.anchorDate}
        onChange={(anchorDate) => updatePhase({ anchorDate })}
        error={phaseErrors?.anchorDate?.message}
      />
      {isDevice && values.lastDoneDate !== null && (
        <LifetimeChips
          fromDate={values.lastDoneDate}
          value={phase.anchorDate}
          onChange={(anchorDate) => updatePhase({ anchorDate })}
        />
      )}
    </>
  );
};
