import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { DoseCard } from '../../../components/doses/DoseCard';
import { useDoseText } from '../../../components/doses/useDoseText';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { isFirstOfCourse } from '../../../domain/doses/createDoseEvent';
import { getCourseDay, getPlannedPeriod } from '../../../domain/schedule/phases';
import type { DoseOverview, Occurrence, SourceSummary } from '../../../types/dose';
import type { ScheduleContext } from '../../../types/schedule';
import { formatInstant } from '../../../utils/describeOccurrence';
import { countDaysBetween, joinDateTime } from '../../../utils/localDate';
import { getSourceName } from '../../../utils/sourceName';

type Props = { doses: DoseOverview; context: ScheduleContext };

const describeProgress = (
  { dueDate, dueTime }: Occurrence,
  summary: SourceSummary,
  t: TFunction,
): string | null => {
  const { source, phase, surgeryWeek, phaseNumber, phaseCount } = summary;
  const courseDay =
    source.type === 'pep'
      ? getCourseDay(getPlannedPeriod(source, phase), joinDateTime(dueDate, dueTime))
      : null;
  if (courseDay) return t('doses.coursePosition', courseDay);
  if (surgeryWeek !== null) return t('doses.surgeryWeek', { weekNumber: surgeryWeek });
  return phaseCount > 1 ? t('doses.phasePosition', { phaseNumber, phaseCount }) : null;
};

const NothingDueCard = ({ summaries }: { summaries: SourceSummary[] }) => {
  const textContext = useDoseText();
  const { t } = textContext;
  const [next] = summaries
    .flatMap(({ nextOccurrence }) => nextOccurrence ?? [])
    .sort((first, second) => first.dueAt - second.dueAt);
  const subtitle =
    next &&
    t('today.nextDose', {
      name: getSourceName(next.source, t),
      dateTime: formatInstant(next.dueAt, textContext),
    });
  return <ListCard icon={CalendarCheck} title={t('today.nothingDue')} subtitle={subtitle} />;
};

/** The cards keep their order and position when a dose is completed. */
export const UpNextSection = ({ doses: { upNext, summaries }, context }: Props) => {
  const { t, formatter } = useDoseText();
  const navigation = useNavigation();

  const renderDose = (occurrence: Occurrence) => {
    const summary = summaries.find(({ source }) => source.id === occurrence.sourceId);
    const position = summary && describeProgress(occurrence, summary, t);
    return <DoseCard key={occurrence.id} occurrence={occurrence} context={context} position={position} />;
  };

  const renderStart = ({ source, status, startDate }: SourceSummary) => {
    if (!startDate || startDate <= context.today) return null;
    return (
      <ListCard
        key={source.id}
        {...getSourceAppearance(source)}
        title={getSourceName(source, t)}
        subtitle={
          status === 'upcoming'
            ? t('today.startsIn', { count: countDaysBetween(context.today, startDate) })
            : t('today.restartsOn', { date: formatter.formatDate(startDate, 'shortWithWeekday') })
        }
        onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
      />
    );
  };

  const occurrences = upNext.filter((occurrence) => !isFirstOfCourse(occurrence));
  const startCards = summaries.map(renderStart).filter((card) => card !== null);
  return (
    <>
      <SectionHeader title={t('today.upNext')} />
      {occurrences.map(renderDose)}
      {occurrences.length === 0 && startCards.length === 0 && <NothingDueCard summaries={summaries} />}
      {startCards}
    </>
  );
};
