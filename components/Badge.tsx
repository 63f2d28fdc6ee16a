import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

type Props = { label: string; tone?: Tone };

export const Badge = ({ label, tone = 'accent' }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: SPACING.sm },
});
