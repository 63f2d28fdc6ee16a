import { createContext, useContext } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Colors } from '../../theme/colors';
import { FONT_FAMILY } from '../../theme/tokens';
import type { WidgetPress, WidgetView } from '../../types/widget';
import type { BoxProps, Primitives } from '../../widgets/layout/types';
import { WidgetLayout } from '../../widgets/layout/WidgetLayout';

type PressHandler = (press: WidgetPress) => void;

type Props = { view: WidgetView; width: number; height: number; colors: Colors; onPress?: PressHandler };

const PressContext = createContext<PressHandler | undefined>(undefined);

const Box = ({
  isRow,
  justify,
  isStartAligned,
  radius,
  press,
  accessibilityLabel,
  children,
  ...props
}: BoxProps) => {
  const onPress = useContext(PressContext);
  const style = {
    ...props,
    maxWidth: '100%',
    flexDirection: isRow ? 'row' : 'column',
    justifyContent: justify,
    alignItems: isStartAligned ? 'flex-start' : 'center',
    borderRadius: radius,
  } as const;
  if (!press || !onPress) return <View style={style}>{children}</View>;
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={() => onPress(press)} style={style}>
      {children}
    </Pressable>
  );
};

const PRIMITIVES: Primitives = {
  Box,
  Label: ({ text, size, color, isBold, isCentered, maxLines = 1 }) => (
    <Text
      numberOfLines={maxLines}
      allowFontScaling={false}
      style={{
        flexShrink: 1,
        fontFamily: isBold ? FONT_FAMILY.bold : FONT_FAMILY.regular,
        fontSize: size,
        color,
        textAlign: isCentered ? 'center' : 'left',
      }}
    >
      {text}
    </Text>
  ),
  Graphic: ({ svg, size }) => <SvgXml xml={svg} width={size} height={size} />,
  Overlay: ({ background, children }) => (
    <View>
      <View style={StyleSheet.absoluteFill}>{background}</View>
      {children}
    </View>
  ),
};

/** The home screen widget, drawn inside the app. Without `onPress`, its buttons are pictures. */
export const WidgetPreview = ({ onPress, ...props }: Props) => (
  <PressContext value={onPress}>
    <WidgetLayout {...props} primitives={PRIMITIVES} />
  </PressContext>
);
