import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook, useIsLargeText } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
  tone?: Tone;
};

export const OptionCard = ({ title, subtitle, isSelected, onPress, role = 'radio', icon, tone }: Props) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, icon && styles.withIcon, isSelected && styles.selected]}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="cardTitle">{title}</Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
      <Icon icon={isSelected ? CircleCheckBig : Circle} color={isSelected ? 'accent' : 'controlOutline'} />
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  withIcon: { paddingLeft: SPACING.md },
  selected: { borderColor: colors.accent },
  text: { flex: 1 },
}));
