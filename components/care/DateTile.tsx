import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { LocalDate } from '../../types/time';
import { Text } from '../Text';

type Props = { date: LocalDate; size?: number; backgroundColor?: ColorName };

/** Decorative: the text beside it repeats the date. */
export const DateTile = ({ date, size = 48, backgroundColor = 'appointmentTint' }: Props) => {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  return (
    <View
      aria-hidden
      style={[styles.tile, { minWidth: size, minHeight: size, backgroundColor: colors[backgroundColor] }]}
    >
      <Text variant="captionStrong" color="appointment" maxScale={1.2} style={styles.month}>
        {formatDate(date, 'shortMonth')}
      </Text>
      <Text variant="section" color="appointment" maxScale={1.2}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  month: { textTransform: 'uppercase', marginBottom: -2 },
});
