import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { IconComponent } from '../Icon';

const ICON_WIDTH = 18;

type Props = { icon: IconComponent; color: ColorName; /** 0 to 3. */ level: number };

/** Shows `level` filled icons, or one small outline for level 0. */
export const LevelGlyph = ({ icon: Glyph, color, level }: Props) => {
  const { colors } = useTheme();
  const fill = level > 0 ? colors[color] : 'none';
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: Math.max(1, level) }, (_, index) => (
        <Glyph key={index} size={ICON_WIDTH} color={colors[color]} fill={fill} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    width: 3 * ICON_WIDTH,
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
