import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { ICON_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export type IconComponent = LucideIcon;

type Props = { icon: IconComponent; color?: ColorName; size?: keyof typeof ICON_SIZE | number };

/** Decorative: the control or text beside it carries the meaning. Memoized, because SVG is slow to render. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 'large' }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={typeof size === 'number' ? size : ICON_SIZE[size]} strokeWidth={2} />
    </View>
  );
});
