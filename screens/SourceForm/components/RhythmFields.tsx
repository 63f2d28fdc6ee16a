import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/SwitchRow';
import { CYCLE_LIMITS, PACK_LIMITS } from '../../../constants/presets';
import type { SourceType } from '../../../types/source';
import type { Rhythm } from '../../../types/sourceForm';
import { usePhaseValues } from '../useFormValues';
import { IntervalFields } from './IntervalFields';
import { PhaseStepper } from './PhaseStepper';
import { WeekdayField } from './WeekdayField';

const RHYTHMS_WITH_FIELDS: readonly Rhythm[] = [
  'break',
  'extended',
  'continuous',
  'weekdays',
  'interval',
  'sequence',
];

/** The contraceptive patch is always changed weekly, so it has nothing to adjust. */
export const hasRhythmFields = (rhythm: Rhythm, type: SourceType): boolean =>
  type !== 'patch' && RHYTHMS_WITH_FIELDS.includes(rhythm);

export const RhythmFields = ({ phaseIndex }: { phaseIndex: number }) => {
  const { t } = useTranslation();
  const { kind, phase, updatePhase } = usePhaseValues(phaseIndex);
  const isPill = kind.type === 'pill';

  const renderPackStepper = (field: keyof typeof PACK_LIMITS) => (
    <PhaseStepper
      phaseIndex={phaseIndex}
      field={field}
      label={t(`routine.form.${isPill ? 'pill' : 'ring'}.${field}`)}
      {...PACK_LIMITS[field]}
    />
  );

  const renderSequenceStepper = (
    field: 'cycleDays' | 'firstDayNumber' | 'lastDayNumber',
    minimum: number,
  ) => (
    <PhaseStepper
      phaseIndex={phaseIndex}
      field={field}
      label={t(`routine.form.sequence.${field}`)}
      minimum={minimum}
      maximum={field === 'cycleDays' ? CYCLE_LIMITS.maximum : phase.cycleDays}
    />
  );

  switch (phase.rhythm) {
    case 'break':
      return (
        <>
          {renderPackStepper('activeDays')}
          {renderPackStepper('breakDays')}
          {isPill && (
            <SwitchRow
              label={t('routine.form.placebo')}
              hint={t('routine.form.placeboHint')}
              value={phase.hasPlacebo}
              onChange={(hasPlacebo) => updatePhase({ hasPlacebo })}
            />
          )}
        </>
      );
    case 'extended':
      return renderPackStepper('extendedDays');
    case 'continuous':
      return renderPackStepper('continuousDays');
    case 'weekdays':
      return <WeekdayField phaseIndex={phaseIndex} />;
    case 'interval':
      return <IntervalFields phaseIndex={phaseIndex} />;
    case 'sequence':
      return (
        <>
          {renderSequenceStepper('firstDayNumber', 1)}
          {renderSequenceStepper('lastDayNumber', phase.firstDayNumber)}
          {renderSequenceStepper('cycleDays', CYCLE_LIMITS.minimum)}
        </>
      );
    default:
      return null;
  }
};
