import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { BLEEDING_LEVELS } from '../../constants/journal';
import type { BleedingLevel } from '../../types/cycle';
import { ChoiceTiles } from '../journal/ChoiceTiles';
import { LevelGlyph } from '../journal/LevelGlyph';

type Props = { label: string; value: BleedingLevel | null; onSelect: (level: BleedingLevel) => void };

export const FlowPicker = ({ label, value, onSelect }: Props) => {
  const { t } = useTranslation();
  return (
    <ChoiceTiles
      label={label}
      tone="bleeding"
      value={value}
      onSelect={onSelect}
      choices={BLEEDING_LEVELS.map((level, index) => ({
        value: level,
        label: t(`cycle.bleedingLevels.${level}`),
        renderGlyph: () => <LevelGlyph icon={Droplet} color="bleeding" level={index} />,
      }))}
    />
  );
};
