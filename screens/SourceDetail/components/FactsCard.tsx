import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { needsLateHint } from '../../../components/doses/doseState';
import { useDoseText } from '../../../components/doses/useDoseText';
import { Text } from '../../../components/Text';
import type { SourceDetail } from '../../../services/routine/loadSourceDetail';
import { SPACING } from '../../../theme/tokens';
import { useTextScale } from '../../../theme/useTheme';
import { formatInstant, formatRelativeDate, getActionLabel } from '../../../utils/describeOccurrence';
import { joinParts } from '../../../utils/joinParts';

const MIN_COLUMN_WIDTH = 120;

export const FactsCard = ({ summary, context }: SourceDetail) => {
  const textContext = useDoseText();
  const { t, formatter } = textContext;
  const navigation = useNavigation();
  const flexBasis = MIN_COLUMN_WIDTH * useTextScale();
  const { source, phase, lastDone, lastChangeDate, nextOccurrence: next, remainingDoseCount } = summary;
  // The card of an on-demand source already shows its last and next dose.
  const showsDoses = phase.schedule.kind !== 'onDemand' || summary.status !== 'active';

  const describeLast = () => {
    if (lastChangeDate !== null) return formatRelativeDate(lastChangeDate, context.today, textContext);
    return lastDone?.doneAt ? formatInstant(lastDone.doneAt, textContext) : null;
  };

  const facts = [
    { label: t('routine.detail.last'), value: showsDoses && describeLast() },
    {
      label: joinParts([t('routine.detail.next'), next && getActionLabel(next, t)]),
      value: showsDoses && next && formatInstant(next.dueAt, textContext),
    },
    {
      label: t('routine.detail.supply'),
      value: remainingDoseCount !== null && t('routine.detail.dosesLeft', { count: remainingDoseCount }),
    },
    {
      label: t('routine.detail.surgery'),
      value: source.surgeryDate && formatter.formatDate(source.surgeryDate),
    },
  ].filter(({ value }) => value);
  if (facts.length === 0) return null;

  return (
    <Card>
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={[styles.fact, { flexBasis }]}>
            <Text variant="caption">{label}</Text>
            <Text variant="cardTitle">{value}</Text>
          </View>
        ))}
      </View>
      {next && needsLateHint(next, context) && <Text variant="secondary">{t('doses.lateHint')}</Text>}
      {summary.isSupplyLow && (
        <Button
          label={t('routine.detail.updateSupply')}
          variant="tonal"
          tone="change"
          isCompact
          onPress={() => navigation.navigate('SourceForm', { sourceId: source.id, section: 'reminders' })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fact: { flexGrow: 1 },
});
