import { BackupNotice } from '../../../components/backup/BackupNotice';
import { QuickLog } from '../../../components/journal/QuickLog';
import { ReminderStatusBanner } from '../../../components/reminders/ReminderStatusBanner';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadReminderStatus } from '../../../services/reminders/reminderStatus';
import type { TodayData } from '../../../services/today/loadToday';
import { AddMethodCard } from './AddMethodCard';
import { DoseSections } from './DoseSections';
import { StaleDoneBanner } from './StaleDoneBanner';
import { TimeZoneQuestionCard } from './TimeZoneQuestionCard';

export const TodayPanel = ({ data: { doses, context, cycle, hotFlashTimes } }: { data: TodayData }) => {
  const { data: reminderStatus } = useServiceQuery(loadReminderStatus);
  const hasSources = doses.summaries.length > 0;
  // For someone who takes nothing, Quick log is the main action and comes first.
  const isJournalOnly = !hasSources && (cycle.currentCycle !== null || hotFlashTimes !== null);

  return (
    <>
      {reminderStatus && (reminderStatus.permission !== 'undetermined' || hasSources) && (
        <ReminderStatusBanner status={reminderStatus} />
      )}
      {doses.timeZoneQuestion && <TimeZoneQuestionCard question={doses.timeZoneQuestion} />}
      {doses.staleDoneNotices.map((notice) => (
        <StaleDoneBanner key={notice.id} notice={notice} />
      ))}
      {hasSources && <DoseSections doses={doses} context={context} />}
      {!hasSources && !isJournalOnly && <AddMethodCard />}
      <QuickLog />
      {isJournalOnly && <AddMethodCard isCompact />}
      <BackupNotice />
    </>
  );
};
