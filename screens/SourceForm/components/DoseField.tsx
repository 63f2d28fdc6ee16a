import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { usePhaseValues } from '../useFormValues';

const MAX_DOSE_LENGTH = 60;

export const DoseField = ({ phaseIndex }: { phaseIndex?: number }) => {
  const { t } = useTranslation();
  const { kind, phase, updatePhase } = usePhaseValues(phaseIndex);
  const textKey = kind.form === 'session' ? 'session' : 'dose';
  return (
    <TextField
      label={t(`routine.form.${textKey}.label`)}
      hint={t(`routine.form.${textKey}.hint`)}
      value={phase.dose}
      onChangeText={(dose) => updatePhase({ dose })}
      maxLength={MAX_DOSE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
};
