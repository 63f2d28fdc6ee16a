import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

type Props = { title: string; action?: { label: string; accessibilityLabel?: string; onPress: () => void } };

export const SectionHeader = ({ title, action }: Props) => (
  <View style={styles.header}>
    <Text variant="section" role="heading">
      {title}
    </Text>
    {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  // The touch target overlaps the gaps, so a header is as high with an action as without.
  action: { marginVertical: -SPACING.md },
});
