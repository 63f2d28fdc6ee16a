import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { OccurrenceSheet } from '../../../components/doses/OccurrenceSheet';
import { useDoseText } from '../../../components/doses/useDoseText';
import { Icon } from '../../../components/Icon';
import { AddSiteRow } from '../../../components/sites/AddSiteRow';
import { useSuggestedSite } from '../../../components/sites/useSuggestedSite';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usesSite } from '../../../domain/sites/siteKind';
import { SPACING } from '../../../theme/tokens';
import type { Occurrence, SourceSummary } from '../../../types/dose';
import type { ScheduleContext } from '../../../types/schedule';
import type { Source } from '../../../types/source';
import type { LocalDate } from '../../../types/time';
import { formatRelativeDate, getActionLabel } from '../../../utils/describeOccurrence';
import { joinParts } from '../../../utils/joinParts';
import { getSourceName } from '../../../utils/sourceName';

const NextSiteBadge = ({ source }: { source: Source }) => {
  const { t } = useDoseText();
  const navigation = useNavigation();
  const siteId = useSuggestedSite(source);
  if (!siteId) return null;

  const label = t('sites.next', { site: t(`sites.names.${siteId}`) });
  return (
    <Touchable
      label={label}
      style={styles.badgeTarget}
      onPress={() => navigation.navigate('InjectionSites', { sourceId: source.id })}
    >
      <Badge label={label} tone={getSourceAppearance(source).tone} />
    </Touchable>
  );
};

type Props = {
  summary: SourceSummary;
  nextChange: Occurrence;
  upNext: Occurrence[];
  context: ScheduleContext;
};

export const ChangeCard = ({
  summary: { source, lastChangeDate, lastDone },
  nextChange,
  upNext,
  context,
}: Props) => {
  const textContext = useDoseText();
  const { t } = textContext;
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const name = getSourceName(source, t);
  const { icon, tone } = getSourceAppearance(source);
  const formatDay = (date: LocalDate) => formatRelativeDate(date, context.today, textContext);
  const nextAction = nextChange.action === 'replace' ? null : getActionLabel(nextChange, t);
  const columns = [
    {
      label: t('today.changes.last'),
      value: lastChangeDate ? formatDay(lastChangeDate) : t('today.changes.notRecorded'),
    },
    {
      label: t(nextChange.dueDate < context.today ? 'today.changes.wasDue' : 'today.changes.next'),
      value: joinParts([formatDay(nextChange.dueDate), nextAction]),
    },
  ];
  // While the source is in Up next, its card there offers the site.
  const lacksSite =
    lastDone !== null &&
    !lastDone.site &&
    usesSite(source, lastDone) &&
    !upNext.some(({ sourceId }) => sourceId === source.id);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon icon={icon} color={tone} size="medium" />
          <Text variant="cardTitle">{name}</Text>
        </View>
        {usesSite(source, nextChange) && !lacksSite && <NextSiteBadge source={source} />}
      </View>
      <Touchable
        label={[name, ...columns.map(({ label, value }) => `${label}: ${value}`)].join(', ')}
        style={styles.columns}
        onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
      >
        {columns.map(({ label, value }) => (
          <View key={label} style={styles.column}>
            <Text variant="caption">{label}</Text>
            <Text variant="cardTitle">{value}</Text>
          </View>
        ))}
      </Touchable>
      {lacksSite && (
        <AddSiteRow source={source} event={lastDone} onChooseOther={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && lastDone && (
        <OccurrenceSheet occurrenceId={lastDone.id} context={context} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  badgeTarget: { maxWidth: '100%', paddingVertical: 13, marginVertical: -13 },
  columns: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flex: 1 },
});
