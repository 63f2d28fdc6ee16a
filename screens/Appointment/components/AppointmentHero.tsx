import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTile } from '../../../components/care/DateTile';
import { ReminderProblemBanner } from '../../../components/care/ReminderProblemBanner';
import { Hint } from '../../../components/Hint';
import { Text } from '../../../components/Text';
import { describeDateTime, getAppointmentLabel } from '../../../domain/care/describe';
import { listAppointmentRequests } from '../../../domain/care/reminderRequests';
import { useNow, useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useTheme';
import type { Appointment } from '../../../types/care';
import { joinParts } from '../../../utils/joinParts';
import { getDatePart } from '../../../utils/localDate';
import { toLocalDateTime } from '../../../utils/timeZone';

type Props = { appointment: Appointment };

export const AppointmentHero = ({ appointment }: Props) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const zone = useServices().clock.getTimeZone();
  const reminderTimes = listAppointmentRequests(appointment, useNow(), zone).map(({ fireAt }) =>
    describeDateTime(toLocalDateTime(fireAt, zone), today, t, formatter),
  );

  return (
    <>
      <View style={styles.row}>
        {!isLargeText && <DateTile date={getDatePart(appointment.at)} size={60} />}
        <View style={styles.text}>
          <Text variant="screenTitle" role="heading" maxScale={1.4}>
            {getAppointmentLabel(appointment, t)}
          </Text>
          <Text color="secondaryText">{describeDateTime(appointment.at, today, t, formatter)}</Text>
        </View>
      </View>
      {reminderTimes.length > 0 && (
        <>
          <Hint
            icon={Bell}
            text={t('care.appointments.reminders', {
              count: reminderTimes.length,
              times: joinParts(reminderTimes),
            })}
          />
          <ReminderProblemBanner />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
