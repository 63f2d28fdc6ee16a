import Bandage from 'lucide-react-native/icons/bandage';
import Blend from 'lucide-react-native/icons/blend';
import Pill from 'lucide-react-native/icons/pill';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { PageTitle } from '../../../components/PageTitle';
import { Screen } from '../../../components/Screen';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { PRESET_GROUPS, PRESETS, type PresetGroup, type PresetId } from '../../../constants/presets';
import { FormHeader } from './FormHeader';

const USUAL_STEP_COUNT = 4;

const ICON_BY_GROUP: Record<PresetGroup['id'], IconComponent> = {
  contraception: Pill,
  hormoneTherapy: Blend,
  testosterone: Syringe,
  prevention: ShieldCheck,
  medication: Tablets,
  postOp: Bandage,
  other: Shapes,
};

type Props = {
  group: PresetGroup | null;
  onSelectGroup: (group: PresetGroup | null) => void;
  onSelectPreset: (presetId: PresetId) => void;
};

/** Asks for the purpose first and then for the form, so that a therapy patch never gets a patch-free week. */
export const PresetPicker = ({ group, onSelectGroup, onSelectPreset }: Props) => {
  const { t } = useTranslation();

  const selectGroup = (selectedGroup: PresetGroup) => {
    if (selectedGroup.presetIds.length === 1) onSelectPreset(selectedGroup.presetIds[0]);
    else onSelectGroup(selectedGroup);
  };

  return (
    <Screen
      key={group?.id}
      header={
        <FormHeader
          title={group ? t(`routine.groups.${group.id}.title`) : t('routine.add')}
          stepNumber={1}
          stepCount={USUAL_STEP_COUNT}
          onBack={group ? () => onSelectGroup(null) : undefined}
        />
      }
      hero={
        <PageTitle title={t(group ? 'routine.form.questions.preset' : 'routine.form.questions.purpose')} />
      }
    >
      {group
        ? group.presetIds.map((presetId) => (
            <ListCard
              key={presetId}
              title={t(`routine.presets.${presetId}.title`)}
              subtitle={t(`routine.presets.${presetId}.hint`)}
              {...getSourceAppearance(PRESETS[presetId])}
              onPress={() => onSelectPreset(presetId)}
            />
          ))
        : PRESET_GROUPS.map((choice) => (
            <ListCard
              key={choice.id}
              title={t(`routine.groups.${choice.id}.title`)}
              subtitle={t(`routine.groups.${choice.id}.hint`)}
              icon={ICON_BY_GROUP[choice.id]}
              tone={getSourceAppearance(PRESETS[choice.presetIds[0]]).tone}
              onPress={() => selectGroup(choice)}
            />
          ))}
    </Screen>
  );
};
