import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { Text } from './Text';

type Props = PropsWithChildren<{ title?: string; style?: StyleProp<ViewStyle> }>;

export const Card = ({ title, style, children }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
