import { useTranslation } from 'react-i18next';
import { LIFE_STAGES, type LifeStage } from '../../types/profile';
import { Card } from '../Card';
import { OptionCard } from '../OptionCard';
import { SwitchRow } from '../SwitchRow';
import type { ProfileFieldsProps } from './WordFields';

export const LifeStageFields = ({ profile, onChange }: ProfileFieldsProps) => {
  const { t } = useTranslation();

  // The switch follows a new choice, and can then be set either way.
  const selectLifeStage = (lifeStage: LifeStage) => {
    if (lifeStage !== profile.lifeStage) onChange({ lifeStage, cycleFeatures: lifeStage !== 'none' });
  };

  return (
    <>
      {LIFE_STAGES.map((lifeStage) => (
        <OptionCard
          key={lifeStage}
          title={t(`profile.lifeStages.${lifeStage}.title`)}
          subtitle={t(`profile.lifeStages.${lifeStage}.hint`)}
          isSelected={profile.lifeStage === lifeStage}
          onPress={() => selectLifeStage(lifeStage)}
        />
      ))}
      <Card>
        <SwitchRow
          label={t('profile.cycleFeatures')}
          hint={t('profile.cycleFeaturesHint')}
          value={profile.cycleFeatures}
          onChange={(cycleFeatures) => onChange({ cycleFeatures })}
        />
      </Card>
    </>
  );
};
