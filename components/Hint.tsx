import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

type Props = { text: string; icon?: IconComponent };

export const Hint = ({ text, icon = Info }: Props) => (
  <View style={styles.hint}>
    <Icon icon={icon} color="secondaryText" size={18} />
    <Text variant="secondary">{text}</Text>
  </View>
);

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
