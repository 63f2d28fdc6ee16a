import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/colors';
import { FONT_FAMILY, RADIUS, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

type Props = PropsWithChildren<{ title: string; headline: string }>;

export const ChartCard = ({ title, headline, children }: Props) => (
  <Card style={styles.card}>
    <View style={styles.heading}>
      <Text variant="secondary" role="heading">
        {title}
      </Text>
      <Text variant="stackTitle" maxScale={1.5} style={styles.headline}>
        {headline}
      </Text>
    </View>
    {children}
  </Card>
);

type LegendProps = { text: string; color: ColorName; isDiamond?: boolean };

export const ChartLegend = ({ text, color, isDiamond = false }: LegendProps) => {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      <View style={[isDiamond ? styles.diamond : styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="secondary">{text}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { gap: 2 },
  headline: { fontFamily: FONT_FAMILY.bold },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.pill },
  diamond: { width: 8, height: 8, margin: 2, transform: [{ rotate: '45deg' }] },
});
