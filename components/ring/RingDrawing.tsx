import { useEffect } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { createArcPath, RING_RADIUS, RING_SIZE, TODAY_MARKER_RADIUS } from '../../domain/ring/geometry';
import { FONT_FAMILY } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { RingLayout } from '../../types/ring';

const FILL_DURATION_MILLISECONDS = 700;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const FULL_CIRCLE_PATH = createArcPath(0, 1);
const OUTLINE_WIDTH = 1.5;
const MAX_MARKER_NUMBER = 999;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Covers the ring in the page color and recedes clockwise. Reanimated skips the motion when it is reduced. */
const FillMask = () => {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (2 - progress.get()),
    strokeOpacity: progress.get() < 1 ? 0.85 : 0,
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: FILL_DURATION_MILLISECONDS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <AnimatedPath
      d={FULL_CIRCLE_PATH}
      fill="none"
      stroke={colors.background}
      strokeWidth={2 * TODAY_MARKER_RADIUS}
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
};

const TodayMarker = ({ x, y, dayNumber }: NonNullable<RingLayout['todayMarker']>) => {
  const { colors } = useTheme();
  const fontSize = dayNumber < 100 ? 14 : 12;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={TODAY_MARKER_RADIUS}
        fill={colors.text}
        stroke={colors.background}
        strokeWidth={3}
      />
      {dayNumber <= MAX_MARKER_NUMBER && (
        <SvgText
          x={x}
          y={y + fontSize * 0.35}
          fill={colors.background}
          fontFamily={FONT_FAMILY.bold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {dayNumber}
        </SvgText>
      )}
    </>
  );
};

type Props = { layout: RingLayout; size: number };

export const RingDrawing = ({ layout: { arcs, dots, todayMarker }, size }: Props) => {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}>
      {arcs.map(({ path, color, width }, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={width}
          strokeLinecap="round"
        />
      ))}
      {dots.map(({ x, y, radius, fill, stroke, isDashed, opacity }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={stroke ? radius - OUTLINE_WIDTH / 2 : radius}
          fill={fill ? colors[fill] : 'none'}
          stroke={stroke && colors[stroke]}
          strokeWidth={OUTLINE_WIDTH}
          strokeDasharray={isDashed ? [3, 2.4] : undefined}
          opacity={opacity}
        />
      ))}
      <FillMask />
      {todayMarker && <TodayMarker {...todayMarker} />}
    </Svg>
  );
};
