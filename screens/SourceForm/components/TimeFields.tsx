import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { FieldError } from '../../../components/FieldError';
import { FieldRow } from '../../../components/FieldRow';
import { MAX_TIMES_PER_DAY } from '../../../constants/presets';
import { getTimeCount, listUsedTimes } from '../../../domain/presets/buildSchedule';
import { getUnusedTime } from '../../../domain/presets/phaseValues';
import { usePhaseValues } from '../useFormValues';

export const TimeFields = ({ phaseIndex }: { phaseIndex?: number }) => {
  const { t } = useTranslation();
  const { kind, phase, phaseErrors, updatePhase } = usePhaseValues(phaseIndex);
  const times = listUsedTimes(phase, kind);
  const isCountAdjustable = getTimeCount(phase.rhythm, kind) === 'any';
  const isRemovable = isCountAdjustable && times.length > 1;
  return (
    <>
      <FieldRow>
        {times.map((time, index) => (
          <DateTimeField
            key={index}
            mode="time"
            label={
              times.length === 1 ? t('common.time') : t('routine.form.timeNumber', { timeNumber: index + 1 })
            }
            value={time}
            onChange={(newTime) =>
              updatePhase({
                times: phase.times.map((otherTime, otherIndex) =>
                  otherIndex === index ? newTime : otherTime,
                ),
              })
            }
            onClear={
              isRemovable
                ? () => updatePhase({ times: times.filter((_, otherIndex) => otherIndex !== index) })
                : undefined
            }
          />
        ))}
      </FieldRow>
      <FieldError message={phaseErrors?.times?.message} />
      {isCountAdjustable && times.length < MAX_TIMES_PER_DAY && (
        <Button
          label={t('routine.form.addTime')}
          icon={Plus}
          variant="tonal"
          isCompact
          onPress={() => updatePhase({ times: [...times, getUnusedTime(times)].sort() })}
        />
      )}
    </>
  );
};
