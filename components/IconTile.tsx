import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';

type Props = { icon: IconComponent; tone?: Tone; size?: number };

export const IconTile = ({ icon, tone = 'accent', size = 48 }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});
