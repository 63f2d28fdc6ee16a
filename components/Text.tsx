import type { Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MAX_TEXT_SCALE, TYPOGRAPHY, type TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  /** Defaults to secondaryText for the secondary and caption variants, and to text otherwise. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits enlargement where the space is fixed and the content has a spoken or listed equivalent. */
  maxScale?: number;
  ref?: Ref<NativeText>;
};

/** The font style of `variant` at the app's text size, and the limit that remains for the system's font scale. */
export const useScaledFont = (variant: TextVariant, maxScale = MAX_TEXT_SCALE) => {
  const scale = Math.min(useTheme().appTextScale, maxScale);
  const font = TYPOGRAPHY[variant];
  return {
    fontStyle: { ...font, fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale },
    maxFontSizeMultiplier: maxScale / scale,
  };
};

export const Text = ({ variant = 'body', color, align, maxScale, style, ...props }: Props) => {
  const { colors } = useTheme();
  const { fontStyle, maxFontSizeMultiplier } = useScaledFont(variant, maxScale);
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[fontStyle, { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
};
