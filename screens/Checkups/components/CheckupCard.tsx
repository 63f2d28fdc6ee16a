import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { CHECKUP_ICONS } from '../../../components/care/checkupIcons';
import { ListCard } from '../../../components/ListCard';
import { describeCheckupDue, getCheckupDue, type CheckupDue } from '../../../domain/care/checkupDue';
import { getCheckupName } from '../../../domain/care/describe';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Tone } from '../../../theme/colors';
import { SPACING } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useTheme';
import type { CheckupSeries } from '../../../types/care';
import { joinParts } from '../../../utils/joinParts';

const ICON_TILE_SIZE = 48;

const TONE_BY_STATUS: Record<CheckupDue['status'], Tone> = {
  none: 'accent',
  later: 'accent',
  soon: 'change',
  today: 'change',
  overdue: 'change',
  booked: 'appointment',
};

type Props = { series: CheckupSeries };

export const CheckupCard = ({ series: { type, name, latest, lastDone } }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const due = getCheckupDue(latest, today);
  const dueText = describeCheckupDue(due, today, t, formatter);
  const title = getCheckupName(latest, t);
  const subtitle = lastDone?.date
    ? joinParts([formatter.formatNearDate(lastDone.date, today), lastDone.result])
    : t('care.checkups.notYet');

  return (
    <ListCard
      icon={CHECKUP_ICONS[type]}
      title={title}
      subtitle={subtitle}
      subtitleLineLimit={2}
      accessibilityLabel={`${title}, ${subtitle}, ${dueText}`}
      onPress={() => navigation.navigate('CheckupDetail', { type, name })}
    >
      {due.status !== 'none' && (
        <View aria-hidden style={[styles.due, !isLargeText && styles.dueBelowText]}>
          <Badge label={dueText} tone={TONE_BY_STATUS[due.status]} />
        </View>
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  due: { alignItems: 'flex-start' },
  dueBelowText: { marginLeft: ICON_TILE_SIZE + SPACING.md, marginTop: -SPACING.sm },
});
