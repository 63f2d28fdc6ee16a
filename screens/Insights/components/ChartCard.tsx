import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { FONT_FAMILY, SPACING } from '../../../theme/tokens';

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

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { gap: 2 },
  headline: { fontFamily: FONT_FAMILY.bold },
});
