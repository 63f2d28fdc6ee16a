import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import { useTranslation } from 'react-i18next';
import { MOOD_LEVELS } from '../../constants/journal';
import { Icon, type IconComponent } from '../Icon';
import { ChoiceTiles } from './ChoiceTiles';

export const MOOD_ICONS: Record<number, IconComponent> = {
  1: FaceAngry,
  2: FaceSlightlyFrowning,
  3: FaceNeutral,
  4: FaceSlightlySmiling,
  5: FaceGrinning,
};

type Props = { value: number | null; onChange: (mood: number | null) => void };

/** A second tap on the chosen mood unsets it. */
export const MoodPicker = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  return (
    <ChoiceTiles<number>
      label={t('journal.mood')}
      value={value}
      onSelect={(mood) => onChange(mood === value ? null : mood)}
      choices={MOOD_LEVELS.map((mood) => ({
        value: mood,
        label: t(`journal.moods.${mood}`),
        renderGlyph: (color) => <Icon icon={MOOD_ICONS[mood] ?? FaceNeutral} color={color} size={30} />,
      }))}
    />
  );
};
