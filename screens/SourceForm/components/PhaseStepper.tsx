import { Stepper } from '../../../components/Stepper';
import type { PhaseValues } from '../../../types/sourceForm';
import { usePhaseValues } from '../useFormValues';

type NumberField = {
  [Field in keyof PhaseValues]: number extends PhaseValues[Field] ? Field : never;
}[keyof PhaseValues];

type Props = { phaseIndex: number; field: NumberField; label: string; minimum: number; maximum: number };

export const PhaseStepper = ({ phaseIndex, field, ...props }: Props) => {
  const { phase, phaseErrors, updatePhase } = usePhaseValues(phaseIndex);
  return (
    <Stepper
      {...props}
      value={phase[field] ?? props.minimum}
      onChange={(value) => updatePhase({ [field]: value })}
      error={phaseErrors?.[field]?.message}
    />
  );
};
