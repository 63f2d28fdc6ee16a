import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRingLayout } from '../../domain/ring/createRingLayout';
import { RING_SIZE } from '../../domain/ring/geometry';
import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useTheme';
import type { RingModel } from '../../types/ring';
import { describeRing, getSpokenRingText } from '../../utils/describeRing';
import { Text } from '../Text';
import { RingDrawing } from './RingDrawing';
import { useRingText } from './useRingText';

const TEXT_WIDTH = 164;
const CAPTION_WIDTH = 132;
const MAX_LARGE_VALUE_LENGTH = 7;
const MAX_MEDIUM_VALUE_LENGTH = 13;
const MAX_INNER_TEXT_SCALE = 1.15;

type Props = { ring: RingModel; action?: ReactNode };

/** With large text, only the value stays inside the ring. The other lines move out, where they can wrap. */
export const Ring = ({ ring, action }: Props) => {
  const textContext = useRingText();
  const isLargeText = useIsLargeText();
  const { caption, value, detail, isPhrase } = describeRing(ring, textContext);
  const isLongValue = isPhrase || value.length > MAX_LARGE_VALUE_LENGTH;
  const longValueVariant = value.length > MAX_MEDIUM_VALUE_LENGTH ? 'stackTitle' : 'screenTitle';

  const renderLine = (line: string | null, maxWidth: number) =>
    line !== null && (
      <Text
        aria-hidden
        variant="secondary"
        align="center"
        numberOfLines={isLargeText ? undefined : 2}
        style={!isLargeText && { maxWidth }}
      >
        {line}
      </Text>
    );

  return (
    <View style={styles.page}>
      {isLargeText && renderLine(caption, CAPTION_WIDTH)}
      <View style={styles.ring}>
        <View
          accessible
          role="img"
          aria-label={getSpokenRingText(ring, textContext)}
          style={StyleSheet.absoluteFill}
        >
          <RingDrawing layout={createRingLayout(ring)} size={RING_SIZE} />
        </View>
        <View style={styles.center}>
          {!isLargeText && renderLine(caption, CAPTION_WIDTH)}
          <Text
            aria-hidden
            variant={isLongValue ? longValueVariant : 'ringValue'}
            align="center"
            maxScale={isLongValue ? MAX_INNER_TEXT_SCALE : 1}
            style={isLongValue && styles.longValue}
          >
            {value}
          </Text>
          {!isLargeText && renderLine(detail, TEXT_WIDTH - SPACING.lg)}
          {!isLargeText && action && <View style={styles.action}>{action}</View>}
        </View>
      </View>
      {isLargeText && renderLine(detail, TEXT_WIDTH)}
      {isLargeText && action}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { alignItems: 'center', gap: SPACING.xs },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  center: { width: TEXT_WIDTH, alignItems: 'center' },
  longValue: { marginVertical: SPACING.xs },
  action: { marginTop: SPACING.md },
});
