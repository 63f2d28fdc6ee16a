import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { IconComponent } from '../Icon';

type Props = { icon: IconComponent; color: ColorName; /** 0 to 3. */ level: number };

/** Shows `level` filled icons, or one small outline for level 0. */
export const LevelGlyph = ({ icon: Glyph, color, level }: Props) => {
  const { colors } = useTheme();
  const fill = level > 0 ? colors[color] : 'none';
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: Math.max(1, level) }, (_, index) => (
        <Glyph key={index} size={18} color={colors[color]} fill={fill} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ row: { height: 28, flexDirection: 'row', alignItems: 'center' } });
