import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';

type Props = { text: string; color: ColorName; isDiamond?: boolean };

export const ChartLegend = ({ text, color, isDiamond = false }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      <View style={[isDiamond ? styles.diamond : styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="secondary">{text}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.pill },
  diamond: { width: 8, height: 8, margin: 2, transform: [{ rotate: '45deg' }] },
});
