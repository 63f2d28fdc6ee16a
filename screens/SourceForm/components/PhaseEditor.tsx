import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { DateTimeField } from '../../../components/DateTimeField';
import { isOnDemandRhythm } from '../../../domain/presets/formSetup';
import { usePhaseValues } from '../useFormValues';
import { DoseField } from './DoseField';
import { FirstDayField, LastDayField } from './PeriodFields';
import { RhythmFields } from './RhythmFields';
import { TimeFields } from './TimeFields';

export const PhaseEditor = ({ phaseIndex }: { phaseIndex: number }) => {
  const { t } = useTranslation();
  const { setup, phase, phaseErrors, updatePhase, selectRhythm } = usePhaseValues(phaseIndex);
  const { rhythm } = phase;
  const { rhythms } = setup.preset;
  const isCounted = rhythm === 'interval' || rhythm === 'sequence';
  return (
    <>
      <ChoiceChips
        label={t('routine.form.questions.rhythm')}
        choices={rhythms.map((value) => ({ value, label: t(`routine.rhythms.${value}.title`) }))}
        value={rhythm}
        onChange={selectRhythm}
        error={phaseErrors?.rhythm?.message}
      />
      <RhythmFields phaseIndex={phaseIndex} />
      {rhythm !== null && !isOnDemandRhythm(rhythm) && <TimeFields phaseIndex={phaseIndex} />}
      <FirstDayField phaseIndex={phaseIndex} />
      <LastDayField phaseIndex={phaseIndex} hint={t('routine.form.phases.lastDayHint')} />
      {(isCounted || rhythm === 'once') && (
        <DateTimeField
          mode="date"
          label={t(isCounted ? 'routine.form.phases.countFrom' : 'common.date')}
          hint={isCounted ? t('routine.form.phases.countFromHint') : undefined}
          value={phase.anchorDate}
          onChange={(anchorDate) => updatePhase({ anchorDate })}
          onClear={() => updatePhase({ anchorDate: null })}
          error={phaseErrors?.anchorDate?.message}
        />
      )}
      <DoseField phaseIndex={phaseIndex} />
    </>
  );
};
