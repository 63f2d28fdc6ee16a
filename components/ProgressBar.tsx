import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { Text } from './Text';

type Props = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export const ProgressBar = ({ label, fraction }: Props) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text variant="cardTitle">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  container: { gap: SPACING.sm },
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
