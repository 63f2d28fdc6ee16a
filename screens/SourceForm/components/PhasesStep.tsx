import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { describePeriod } from '../../../components/sources/describePeriod';
import { buildPhase, createNextPhaseValues, getPhaseStart } from '../../../domain/presets/phaseValues';
import { useFormatter } from '../../../hooks/useFormatter';
import type { PhaseValues } from '../../../types/sourceForm';
import { describePhase } from '../../../utils/describeSchedule';
import { useFormValues } from '../useFormValues';
import { usePreview } from '../usePreview';
import { DatePreview } from './DatePreview';
import { PhaseEditor } from './PhaseEditor';
import { TimeZoneHint } from './TimeZoneHint';

export const PhasesStep = () => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { setup, values, errors, kind, updateValues } = useFormValues();
  const preview = usePreview() ?? [];
  const { phases } = values;
  const { today } = setup.context;
  const [openIndex, setOpenIndex] = useState(setup.edit === null ? phases.length - 1 : null);

  const addPhase = () => {
    updateValues({ phases: [...phases, createNextPhaseValues(phases.at(-1) ?? phases[0], today)] });
    setOpenIndex(phases.length);
  };

  const removePhase = (removedIndex: number) => {
    const [first, ...others] = phases.filter((_, index) => index !== removedIndex);
    if (first) updateValues({ phases: [first, ...others] });
    setOpenIndex(null);
  };

  const describeValues = (phaseValues: PhaseValues) => {
    const phase = buildPhase(phaseValues, kind, phases.map(getPhaseStart));
    if (phase === null) return undefined;
    return `${describePhase(phase, kind.type, t, formatter)}\n${describePeriod(phase, today, t, formatter)}`;
  };

  return (
    <>
      {phases.map((phase, index) => {
        const phaseNumber = index + 1;
        const isOpen = index === openIndex;
        // A phase with an error stays expanded, so that the message is visible.
        const isExpanded = isOpen || errors.phases?.[index] !== undefined;
        const togglePhase = () => setOpenIndex(isOpen ? null : index);
        return (
          <ListCard
            key={index}
            title={t('routine.form.phases.title', { phaseNumber })}
            subtitle={describeValues(phase)}
            onPress={togglePhase}
            trailing={
              <IconButton
                label={t(`routine.form.phases.${isExpanded ? 'collapse' : 'expand'}`, { phaseNumber })}
                icon={isExpanded ? ChevronUp : ChevronDown}
                color="secondaryText"
                onPress={togglePhase}
              />
            }
          >
            {isExpanded && (
              <>
                <PhaseEditor phaseIndex={index} />
                {phases.length > 1 && (
                  <Button
                    label={t('routine.form.phases.remove', { phaseNumber })}
                    variant="plain"
                    tone="bleeding"
                    isCompact
                    onPress={() => removePhase(index)}
                  />
                )}
              </>
            )}
          </ListCard>
        );
      })}
      <Button label={t('routine.form.phases.add')} icon={Plus} variant="tonal" onPress={addPhase} />
      <Hint
        text={t(kind.type === 'postOp' ? 'routine.form.phases.postOpHint' : 'routine.form.phases.hint')}
      />
      <TimeZoneHint />
      <DatePreview occurrences={preview} today={today} />
    </>
  );
};
