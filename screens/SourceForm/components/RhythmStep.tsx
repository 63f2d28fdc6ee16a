import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Hint } from '../../../components/Hint';
import { OptionCard } from '../../../components/OptionCard';
import { getRhythmHint } from '../formText';
import { usePhaseValues } from '../useFormValues';
import { BreakHint } from './BreakHint';
import { DoseField } from './DoseField';
import { hasRhythmFields, RhythmFields } from './RhythmFields';

export const RhythmStep = () => {
  const { t } = useTranslation();
  const { setup, phase, phaseErrors, selectRhythm } = usePhaseValues();
  const { type, purpose, rhythms } = setup.preset;
  return (
    <>
      {type === 'pep' && setup.edit === null && (
        <Banner
          icon={TriangleAlert}
          title={t('routine.pep.urgentTitle')}
          message={t('routine.pep.urgentMessage')}
        />
      )}
      {setup.edit !== null && (purpose !== 'contraception' || type === 'other') && (
        <Card>
          <DoseField />
        </Card>
      )}
      {rhythms.map((rhythm) => (
        <Fragment key={rhythm}>
          {rhythms.length > 1 && (
            <OptionCard
              title={t(`routine.rhythms.${rhythm}.title`)}
              subtitle={getRhythmHint(rhythm, type, t)}
              isSelected={phase.rhythm === rhythm}
              onPress={() => selectRhythm(rhythm)}
            />
          )}
          {phase.rhythm === rhythm && hasRhythmFields(rhythm, type) && (
            <Card>
              <RhythmFields phaseIndex={0} />
            </Card>
          )}
        </Fragment>
      ))}
      <FieldError message={phaseErrors?.rhythm?.message} />
      <BreakHint />
      {phase.rhythm === 'twoOneOne' && <Hint text={t('routine.form.twoOneOneHint')} />}
      {phase.rhythm === 'interval' && (
        <Hint
          text={t(type === 'injection3m' ? 'routine.form.injectionHint' : 'routine.form.prescriptionHint')}
        />
      )}
    </>
  );
};
