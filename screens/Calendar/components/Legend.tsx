import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { DayDisc, type DayFill } from '../../../components/cycle/DayCircle';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';
import { MARKER_KINDS, type CalendarDay } from '../../../types/calendar';
import { getDayFill } from './DayCell';
import { MarkerShape } from './MarkerShape';

const LegendItem = ({ label, children }: PropsWithChildren<{ label: string }>) => {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {children}
      <Text variant="caption" maxScale={1.5}>
        {label}
      </Text>
    </View>
  );
};

/** The five markers, then the fills that this month uses. Cells speak their content, so screen readers skip it. */
export const Legend = ({ days }: { days: CalendarDay[] }) => {
  const { t, term } = useCycleText();
  const styles = useStyles();
  const usedFills = new Set(days.map(getDayFill));
  const fills: { fill: DayFill; label: string }[] = [
    { fill: 'bleeding', label: term },
    { fill: 'spotting', label: t('cycle.bleedingLevels.spotting') },
    { fill: 'estimated', label: t('calendar.legend.estimated') },
    { fill: 'window', label: t('calendar.legend.window') },
    { fill: 'ovulation', label: t('calendar.legend.ovulation') },
  ];
  const hasOpenDose = days.some((day) => day.markers.some(({ status }) => status !== 'done'));

  return (
    <View style={styles.legend}>
      <View aria-hidden style={styles.row}>
        {MARKER_KINDS.map((kind) => (
          <LegendItem key={kind} label={t(`calendar.markers.${kind}`)}>
            <MarkerShape kind={kind} />
          </LegendItem>
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        {fills
          .filter(({ fill }) => usedFills.has(fill))
          .map(({ fill, label }) => (
            <LegendItem key={fill} label={label}>
              <DayDisc fill={fill} size={12} />
            </LegendItem>
          ))}
        {days.some((day) => day.isBreak) && (
          <LegendItem label={t('calendar.legend.break')}>
            <View style={styles.breakSwatch} />
          </LegendItem>
        )}
        {hasOpenDose && (
          <LegendItem label={t('calendar.legend.outlined')}>
            <MarkerShape kind="use" isFilled={false} />
          </LegendItem>
        )}
      </View>
      {days.some((day) => day.fertility) && (
        <Text variant="caption" align="center">
          {t('cycle.fertile.disclaimer')}
        </Text>
      )}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  legend: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  breakSwatch: { width: 18, height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
}));
