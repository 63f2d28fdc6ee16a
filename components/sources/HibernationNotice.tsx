import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceAction } from '../../hooks/useServiceAction';
import { runWithoutAutoLock } from '../../services/lock/runWithoutAutoLock';
import { shareCalendarEntry } from '../../services/routine/shareCalendarEntry';
import type { LocalDate } from '../../types/time';
import { addLocalDays, getEarlierDate } from '../../utils/localDate';
import { Banner } from '../Banner';
import { Button } from '../Button';

type Props = { dueDate: LocalDate; noticeDays: readonly number[] };

/** A reminder that is years away may not survive: Android stops the alarms of unused apps, and phones get replaced. */
export const HibernationNotice = ({ dueDate, noticeDays }: Props) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { runAction } = useServiceAction();
  const today = useToday();
  if (dueDate <= today) return null;

  const isAndroid = Platform.OS === 'android';
  const entryDate = noticeDays
    .map((dayCount) => addLocalDays(dueDate, -dayCount))
    .filter((date) => date > today)
    .reduce(getEarlierDate, dueDate);

  return (
    <Banner
      icon={CalendarPlus}
      tone="appointment"
      title={t('routine.longTerm.title')}
      message={t(isAndroid ? 'routine.longTerm.androidMessage' : 'routine.longTerm.message', {
        date: formatDate(entryDate),
        eventTitle: t('routine.longTerm.eventTitle'),
      })}
    >
      <Button
        label={t('routine.longTerm.addToCalendar')}
        tone="appointment"
        isCompact
        onPress={() => runAction((services) => shareCalendarEntry(services, entryDate))}
      />
      {isAndroid && (
        <Button
          label={t('routine.longTerm.openSettings')}
          tone="appointment"
          variant="plain"
          isCompact
          onPress={() => runAction((services) => runWithoutAutoLock(services, () => Linking.openSettings()))}
        />
      )}
    </Banner>
  );
};
