import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';

export type ChartSelection = { selectedIndex: number | null; onSelect: (index: number | null) => void };

/** What every chart takes. `description` is its spoken equivalent. */
export type ChartProps = ChartSelection & { description: string };

type Props = ChartProps & {
  height: number;
  getIndexAt: (position: { x: number; y: number }, width: number) => number;
  children: (width: number) => ReactNode;
};

const INITIAL_WIDTH = 300;

/** A drawing as wide as its parent. A touch or drag selects a value, and touching it again clears it. */
export const ChartSurface = ({
  description,
  height,
  selectedIndex,
  onSelect,
  getIndexAt,
  children,
}: Props) => {
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  const getTouchedIndex = ({ nativeEvent }: GestureResponderEvent) =>
    getIndexAt({ x: nativeEvent.locationX, y: nativeEvent.locationY }, width);

  const toggleSelection = (event: GestureResponderEvent) => {
    const index = getTouchedIndex(event);
    onSelect(index === selectedIndex ? null : index);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={toggleSelection}
      onResponderMove={(event) => onSelect(getTouchedIndex(event))}
      // The scroll view took the touch, so the user did not mean to select.
      onResponderTerminate={() => onSelect(null)}
      style={{ height }}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
