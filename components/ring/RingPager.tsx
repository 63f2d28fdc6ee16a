import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RING_SIZE } from '../../domain/ring/geometry';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStyleHook, useIsLargeText } from '../../theme/useTheme';
import type { RingModel } from '../../types/ring';
import { describeRing } from '../../utils/describeRing';
import { Touchable } from '../Touchable';
import { Ring } from './Ring';
import { useRingText } from './useRingText';

const SCROLL_EVENT_INTERVAL_MILLISECONDS = 50;

const getRingKey = (ring: RingModel): string => ('source' in ring ? ring.source.id : ring.kind);

type Props = { rings: RingModel[]; renderAction: (ring: RingModel) => ReactNode };

const Pages = ({ rings, renderAction }: Props) => {
  const styles = useStyles();
  const textContext = useRingText();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReducedMotion();
  const { width, onLayout } = useMeasuredWidth(RING_SIZE);
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  const showPage = (index: number) => {
    setPageIndex(index);
    scrollRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  };

  const getPageLabel = (ring: RingModel, index: number): string => {
    const { caption, value, detail } = describeRing(ring, textContext);
    const name = caption ?? `${value} ${detail}`;
    return textContext.t('today.ring.showPage', { name, pageNumber: index + 1, pageCount: rings.length });
  };

  return (
    <View onLayout={onLayout} style={styles.pager}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MILLISECONDS}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {rings.map((ring, index) => (
          <View key={getRingKey(ring)} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
            <Ring ring={ring} action={renderAction(ring)} />
          </View>
        ))}
      </ScrollView>
      <View style={[styles.indicators, isLargeText && styles.indicatorsBelowText]}>
        {rings.map((ring, index) => (
          <Touchable
            key={getRingKey(ring)}
            label={getPageLabel(ring, index)}
            role="radio"
            aria-checked={index === pageIndex}
            onPress={() => showPage(index)}
            style={styles.indicatorTarget}
          >
            <View style={[styles.indicator, index === pageIndex && styles.selectedIndicator]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

export const RingPager = ({ rings, renderAction }: Props) => {
  const [firstRing] = rings;
  if (firstRing && rings.length === 1) {
    return <Ring key={getRingKey(firstRing)} ring={firstRing} action={renderAction(firstRing)} />;
  }
  // Another set of rings starts again on the first page.
  return <Pages key={rings.map(getRingKey).join()} rings={rings} renderAction={renderAction} />;
};

const useStyles = createStyleHook((colors) => ({
  pager: { marginHorizontal: -SPACING.lg },
  page: { paddingHorizontal: SPACING.lg },
  // The touch targets overlap the empty space above and below the indicators.
  indicators: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACING.lg,
  },
  indicatorsBelowText: { marginTop: 0 },
  indicatorTarget: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    width: 28,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlOutline,
    opacity: 0.4,
  },
  selectedIndicator: { backgroundColor: colors.text, opacity: 1 },
}));
