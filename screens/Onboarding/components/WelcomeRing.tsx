import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppIcon } from '../../../components/AppIcon';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

const SIZE = 200;
const DOT_RADIUS = 7;
const DOT_COUNT = 28;
const FILLED_DOT_COUNT = 19;

export const WelcomeRing = () => {
  const { colors } = useTheme();
  const center = SIZE / 2;
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({ length: DOT_COUNT }, (_, index) => (
          <Circle
            key={index}
            cx={center}
            cy={DOT_RADIUS}
            r={DOT_RADIUS}
            transform={`rotate(${(index * 360) / DOT_COUNT} ${center} ${center})`}
            fill={index < FILLED_DOT_COUNT ? colors.accent : colors.track}
          />
        ))}
      </Svg>
      <AppIcon size={88} />
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
  },
});
