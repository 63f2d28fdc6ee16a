import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/DateTimeField';
import { MIDNIGHT } from '../../../domain/presets/phaseValues';
import { usePhaseValues } from '../useFormValues';

type Props = { phaseIndex?: number; hint?: string };

export const FirstDayField = ({ phaseIndex }: Props) => {
  const { t } = useTranslation();
  const { phase, phaseErrors, updatePhase } = usePhaseValues(phaseIndex);
  return (
    <DateTimeField
      mode="date"
      label={t('routine.form.firstDay')}
      value={phase.startDate}
      onChange={(startDate) => updatePhase({ startDate, startTime: MIDNIGHT })}
      error={phaseErrors?.startDate?.message}
    />
  );
};

export const LastDayField = ({ phaseIndex, hint }: Props) => {
  const { t } = useTranslation();
  const { phase, phaseErrors, updatePhase } = usePhaseValues(phaseIndex);
  return (
    <DateTimeField
      mode="date"
      label={t('routine.form.lastDay')}
      hint={hint}
      value={phase.lastDate}
      onChange={(lastDate) => updatePhase({ lastDate, endTime: null })}
      onClear={() => updatePhase({ lastDate: null, endTime: null })}
      error={phaseErrors?.lastDate?.message}
    />
  );
};
