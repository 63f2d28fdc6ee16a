import { HOURS_PER_DAY } from '../../constants/time';
import type { DayRing, HotFlashRing, RingMark, RingModel } from '../../types/ring';
import type { SnapshotDot, SnapshotRing } from '../../types/snapshot';
import type { LocalDate } from '../../types/time';
import { describeRing, getSpokenRingText } from '../../utils/describeRing';
import { getRingMark } from '../ring/createRingLayout';
import type { SnapshotContext } from './snapshotContext';

/** A widget has no room for more dots, so a longer ring is scaled to DEFAULT_DOT_COUNT. */
const MAX_DOT_COUNT = 35;
const DEFAULT_DOT_COUNT = 28;

/** Dose records are left out: a snapshot cannot know the taps that happen after it is built. */
const DOT_BY_MARK: Partial<Record<RingMark, SnapshotDot>> = {
  off: 'pause',
  bleeding: 'bleeding',
  estimatedBleeding: 'estimated',
  fertile: 'fertile',
  ovulation: 'fertile',
};

const listDots = (ring: DayRing, showsMarks: boolean): SnapshotDot[] => {
  const dotCount = ring.dayCount <= MAX_DOT_COUNT ? ring.dayCount : DEFAULT_DOT_COUNT;
  const currentNumber = Math.ceil((Math.min(ring.dayNumber, ring.dayCount) * dotCount) / ring.dayCount);
  return Array.from({ length: dotCount }, (_, index) => {
    if (index + 1 === currentNumber) return 'current';
    const mark = getRingMark(ring, Math.ceil(((index + 1) * ring.dayCount) / dotCount));
    return (showsMarks && DOT_BY_MARK[mark]) || (index < currentNumber ? 'filled' : 'empty');
  });
};

const createDayRing = (ring: DayRing, context: SnapshotContext): SnapshotRing => {
  const { t, style } = context;
  const isDetailed = style === 'detailed';
  const dayText = t('widgets.surface.spokenDay', { dayNumber: ring.dayNumber });
  const ringText = isDetailed ? describeRing(ring, context) : null;
  return {
    dots: listDots(ring, isDetailed),
    progress: Math.min(1, ring.dayNumber / ring.dayCount),
    value: String(ring.dayNumber),
    caption: t('widgets.surface.day'),
    accessibilityLabel: [ringText?.caption, dayText, ringText?.detail].filter(Boolean).join(', '),
  };
};

/** One dot per hour. */
const createHotFlashRing = (ring: HotFlashRing, context: SnapshotContext): SnapshotRing => ({
  dots: Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    ring.times.some((time) => Number(time.slice(0, 2)) === hour) ? 'filled' : 'empty',
  ),
  progress: 0,
  value: String(ring.times.length),
  caption: context.t('widgets.surface.today'),
  accessibilityLabel: getSpokenRingText(ring, context),
});

export const createBlankRing = (caption = ''): SnapshotRing => ({
  dots: Array.from({ length: DEFAULT_DOT_COUNT }, () => 'empty'),
  progress: 0,
  value: '',
  caption,
  accessibilityLabel: caption,
});

/** Chooses the first ring that can be shown. `isToday` is false for a later day, whose records are unknown. */
export const selectRing = (
  rings: RingModel[],
  isToday: boolean,
  { style }: SnapshotContext,
): RingModel | null =>
  rings.find((ring) => {
    if (ring.kind === 'hotFlashes') return style === 'detailed';
    // A queued Done may have started the next interval.
    if (ring.kind === 'interval') return isToday || ring.date <= ring.nextDueDate;
    return ring.kind !== 'empty' && (ring.kind !== 'inactive' || style === 'detailed');
  }) ?? null;

export const createSnapshotRing = (
  ring: RingModel | null,
  date: LocalDate,
  context: SnapshotContext,
): SnapshotRing => {
  if (ring?.kind === 'hotFlashes') return createHotFlashRing(ring, context);
  if (ring && 'spans' in ring) return createDayRing(ring, context);
  return createBlankRing(context.formatter.formatDate(date, 'short'));
};
