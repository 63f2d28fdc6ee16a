import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { OptionCard } from '../../../components/OptionCard';
import { buildDisplayedSchedule } from '../../../domain/presets/buildSource';
import { supportsPhases } from '../../../domain/presets/formSetup';
import { hasEditablePast } from '../../../domain/presets/formValues';
import { isCourseRhythm, isPackRhythm } from '../../../domain/presets/phaseValues';
import { usePhaseValues } from '../useFormValues';
import { usePreview } from '../usePreview';
import { BreakHint } from './BreakHint';
import { CourseStartFields } from './CourseStartFields';
import { CycleStartFields } from './CycleStartFields';
import { DatePreview } from './DatePreview';
import { DueDateFields } from './DueDateFields';
import { IntervalStartFields } from './IntervalStartFields';
import { FirstDayField, LastDayField } from './PeriodFields';
import { TimeFields } from './TimeFields';
import { TimeZoneHint } from './TimeZoneHint';

export const StartStep = () => {
  const { t } = useTranslation();
  const { setup, values, phase, updateValues, updatePhase } = usePhaseValues();
  const preview = usePreview() ?? [];
  const { preset, edit, context } = setup;
  const { rhythm } = phase;
  const schedule = buildDisplayedSchedule(values, setup);
  const isStartEditable = edit === null || values.isCorrection;
  // After a change of its times, the current phase of a course no longer starts with the first dose.
  const showsCourseStart =
    isCourseRhythm(rhythm) && isStartEditable && (edit?.summary.source.phases.length ?? 1) === 1;

  const selectScope = (isCorrection: boolean) => {
    updateValues({ isCorrection });
    if (isCorrection || !isCourseRhythm(rhythm)) return;
    const { startDate, startTime, lastDate, endTime } = setup.initialValues.phases[0];
    updatePhase({ startDate, startTime, lastDate, endTime });
  };

  const renderStartFields = () => {
    if (isCourseRhythm(rhythm)) return showsCourseStart && <CourseStartFields />;
    if (rhythm === 'once') return <DueDateFields />;
    if (rhythm === 'interval') return <IntervalStartFields nextDueDate={preview[0]?.dueDate} />;
    if (schedule?.kind === 'cyclic' && (isPackRhythm(rhythm) || rhythm === 'sequence')) {
      return <CycleStartFields schedule={schedule} />;
    }
    return isStartEditable && <FirstDayField />;
  };

  return (
    <>
      {edit !== null &&
        hasEditablePast(edit.summary) &&
        (['change', 'correction'] as const).map((scope) => (
          <OptionCard
            key={scope}
            title={t(`routine.form.scopes.${scope}.title`)}
            subtitle={t(`routine.form.scopes.${scope}.hint`)}
            isSelected={values.isCorrection === (scope === 'correction')}
            onPress={() => selectScope(scope === 'correction')}
          />
        ))}
      <Card>
        {renderStartFields()}
        {!showsCourseStart && <TimeFields />}
        {supportsPhases(preset) && rhythm !== 'once' && <LastDayField />}
      </Card>
      <TimeZoneHint />
      <DatePreview occurrences={preview} today={context.today} />
      <BreakHint />
    </>
  );
};
