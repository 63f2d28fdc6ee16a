import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStyleHook, useTheme } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  /** radio for one of several, checkbox for any of several, button for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconComponent;
  tone?: Tone;
};

export const Chip = ({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  tone = 'accent',
}: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const shownIcon = isSelected ? Check : icon;
  const contentColor = isSelected ? tone : 'text';

  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      {shownIcon && <Icon icon={shownIcon} color={contentColor} size="small" />}
      <Text variant={isSelected ? 'label' : 'secondary'} color={contentColor}>
        {label}
      </Text>
    </Touchable>
  );
};

export const ChipGroup = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
};

const useStyles = createStyleHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.choiceOutline,
    backgroundColor: colors.card,
  },
}));
