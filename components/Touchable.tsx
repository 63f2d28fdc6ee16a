import { useContext, useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { OverlayContext } from '../hooks/useOverlay';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'role' | 'disabled'> & {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab' | 'link';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be tapped: it requires a name and shows the press. */
export const Touchable = ({
  label,
  onPress,
  role = 'button',
  isDisabled = false,
  style,
  ...props
}: Props) => {
  const elementRef = useRef<View>(null);
  const overlayStore = useContext(OverlayContext);

  const handlePress = () => {
    overlayStore?.getState().recordPress(elementRef);
    onPress();
  };

  return (
    <Pressable
      ref={elementRef}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
