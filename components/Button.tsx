import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName, Tone } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Replaces `label` as the accessible name, such as "Done, Pill". */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: 'filled' | 'tonal' | 'plain';
  /** A destructive action uses the bleeding tone. */
  tone?: Tone;
  /** A compact button is a pill as wide as its label. */
  isCompact?: boolean;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  isCompact = false,
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props) => {
  const { colors } = useTheme();
  const backgroundColor = { filled: colors[tone], tonal: colors[`${tone}Tint`], plain: undefined }[variant];
  const contentColor: ColorName = variant === 'filled' ? 'onAccent' : tone;
  const isTextLink = isCompact && variant === 'plain';

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => !isBusy && onPress()}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isTextLink && styles.textLink,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={contentColor} size="medium" />}
      <Text variant={isTextLink ? 'label' : 'cardTitle'} color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', gap: 6, borderRadius: RADIUS.panel },
  textLink: { minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.xs },
});
