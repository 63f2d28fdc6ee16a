import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { useIsLargeText } from '../theme/useTheme';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = { facts: { icon: IconComponent; title: string; message: string }[]; tone?: Tone };

/** One card of short statements. Unlike a ListCard, a row does not look tappable. */
export const FactList = ({ facts, tone }: Props) => {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, title, message }) => (
        <View key={title} accessible style={styles.row}>
          {!isLargeText && <IconTile icon={icon} tone={tone} size={44} />}
          <View style={styles.text}>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="secondary">{message}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
