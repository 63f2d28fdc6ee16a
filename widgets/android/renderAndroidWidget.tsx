import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../theme/colors';
import type { WidgetView } from '../../types/widget';
import type { Primitives } from '../layout/types';
import { getSpokenViewText, WidgetLayout } from '../layout/WidgetLayout';

/** The click action of every button. Its data is the WidgetPress. */
const PRESS_ACTION = 'PRESS';

const primitives: Primitives = {
  Box: ({ isRow, justify, isStartAligned, gap, radius, press, children, ...props }) => (
    <FlexWidget
      style={{
        width: props.width ?? 'wrap_content',
        height: props.height ?? 'wrap_content',
        padding: props.padding ?? 0,
        backgroundColor: props.backgroundColor as HexColor | undefined,
        borderRadius: radius ?? 0,
        flexDirection: isRow ? 'row' : 'column',
        justifyContent: justify,
        alignItems: isStartAligned ? 'flex-start' : 'center',
        flexGap: gap,
      }}
      clickAction={press && PRESS_ACTION}
      clickActionData={press}
      accessibilityLabel={props.accessibilityLabel}
    >
      {children}
    </FlexWidget>
  ),
  Label: ({ text, size, color, isBold, isCentered, maxLines = 1 }) => (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The launcher fixes the widget's size, so larger text would cover the buttons.
      allowFontScaling={false}
      style={{
        fontSize: size,
        fontFamily: isBold ? 'Figtree_700Bold' : 'Figtree_400Regular',
        color: color as HexColor,
        textAlign: isCentered ? 'center' : 'left',
      }}
    />
  ),
  Graphic: ({ svg, size }) => <SvgWidget svg={svg} style={{ width: size, height: size }} />,
  Overlay: ({ background, children }) => (
    <OverlapWidget>
      {background}
      {children}
    </OverlapWidget>
  ),
};

/** A tap beside the buttons starts the app as its launcher icon does, so the lock applies. */
export const renderAndroidWidget = (
  view: WidgetView,
  { width, height }: WidgetInfo,
): WidgetRepresentation => {
  const renderInColors = (colors: Colors) => (
    <FlexWidget clickAction="OPEN_APP" accessibilityLabel={getSpokenViewText(view)}>
      <WidgetLayout view={view} width={width} height={height} colors={colors} primitives={primitives} />
    </FlexWidget>
  );
  return { light: renderInColors(LIGHT_COLORS), dark: renderInColors(DARK_COLORS) };
};
