import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { describeStatus } from '../../../components/sources/describeStatus';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { Text } from '../../../components/Text';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useTheme';
import { describeSchedule } from '../../../utils/describeSchedule';
import { joinParts } from '../../../utils/joinParts';
import { countDaysBetween } from '../../../utils/localDate';
import type { SummaryProps } from '../types';

/** Where an active source stands today, or null when its schedule says it all. */
const describePosition = ({ summary, today }: SummaryProps, t: TFunction): string | null => {
  const { source, phase, pack, course, surgeryWeek, nextChange } = summary;
  if (source.type === 'pep' && course) return t('doses.coursePosition', course);
  if (surgeryWeek !== null) return t('doses.surgeryWeek', { weekNumber: surgeryWeek });
  if (nextChange && nextChange.dueDate < today) {
    return t('doses.wasDue', { count: countDaysBetween(nextChange.dueDate, today) });
  }
  if (pack && (pack.lengthDays > DAYS_PER_WEEK || pack.breakStartDay !== null)) {
    return t('doses.coursePosition', { dayNumber: pack.dayNumber, dayCount: pack.lengthDays });
  }
  if (!nextChange || phase.schedule.kind === 'once') return null;
  const count = countDaysBetween(today, nextChange.dueDate);
  return count === 0 ? t('routine.detail.dueToday') : t('routine.detail.nextIn', { count });
};

export const SourceHero = ({ summary, today }: SummaryProps) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { source, phase } = summary;
  const scheduleText = describeSchedule(phase.schedule, source.type, t, formatter);
  const headline = describeStatus(summary, today, t, formatter) ?? describePosition({ summary, today }, t);
  const caption = joinParts([phase.dose, headline !== null && scheduleText]);
  return (
    <View style={styles.row}>
      {!isLargeText && <IconTile {...getSourceAppearance(source)} size={64} />}
      <View style={styles.text}>
        <Text variant="screenTitle" maxScale={1.5}>
          {headline ?? scheduleText}
        </Text>
        <Text color="secondaryText">{caption || t(`routine.purposes.${source.purpose}`)}</Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
