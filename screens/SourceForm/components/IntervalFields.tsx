import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { INTERVAL_LIMITS } from '../../../constants/presets';
import { usePhaseValues } from '../useFormValues';
import { PhaseStepper } from './PhaseStepper';

const UNITS = ['day', 'week', 'month'] as const;
const ANCHORS = ['dueDate', 'completionDate'] as const;

export const IntervalFields = ({ phaseIndex }: { phaseIndex: number }) => {
  const { t } = useTranslation();
  const { kind, phase, phaseErrors, updatePhase } = usePhaseValues(phaseIndex);
  const { intervalUnit } = phase;
  const limits = INTERVAL_LIMITS[intervalUnit];
  // The contraceptive injection has one interval, which counts from the real date.
  const isContraceptive = kind.type === 'injection3m';
  const hasFirstInterval = phase.firstIntervalCount !== null;
  return (
    <>
      <SegmentedControl
        label={t('routine.form.interval.unit')}
        choices={UNITS.map((unit) => ({ value: unit, label: t(`routine.form.interval.units.${unit}`) }))}
        value={intervalUnit}
        onChange={(unit) => updatePhase({ intervalUnit: unit })}
      />
      <PhaseStepper
        phaseIndex={phaseIndex}
        field="intervalCount"
        label={t(`routine.form.interval.count.${intervalUnit}`)}
        {...limits}
      />
      {!isContraceptive && (kind.form === 'injection' || hasFirstInterval) && (
        <SwitchRow
          label={t('routine.form.interval.hasFirst')}
          hint={t('routine.form.interval.hasFirstHint')}
          value={hasFirstInterval}
          onChange={(isOn) => updatePhase({ firstIntervalCount: isOn ? phase.intervalCount : null })}
        />
      )}
      {hasFirstInterval && (
        <PhaseStepper
          phaseIndex={phaseIndex}
          field="firstIntervalCount"
          label={t(`routine.form.interval.firstCount.${intervalUnit}`)}
          {...limits}
        />
      )}
      {!isContraceptive && (
        <ChoiceChips
          label={t('routine.form.interval.anchor')}
          choices={ANCHORS.map((anchor) => ({
            value: anchor,
            label: t(`routine.form.interval.anchors.${anchor}`),
          }))}
          value={phase.intervalAnchor}
          onChange={(intervalAnchor) => updatePhase({ intervalAnchor })}
          error={phaseErrors?.intervalAnchor?.message}
        />
      )}
    </>
  );
};
