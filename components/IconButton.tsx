import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDisabled?: boolean;
};

export const IconButton = ({ label, icon, onPress, color, backgroundColor, isDisabled }: Props) => {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, backgroundColor && { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
