import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { Text } from '../../../components/Text';
import { listDraftRanges, type BleedingDraft, type DraftEdit } from '../../../domain/cycle/bleedingDraft';
import { describeDateRange } from '../../../domain/cycle/describeEstimate';
import { countDaysBetween } from '../../../utils/localDate';

const EDITS: DraftEdit[] = ['add', 'remove'];

/** Lists the unsaved ranges, including those of other months. */
export const DraftSummary = ({ draft }: { draft: BleedingDraft }) => {
  const context = useCycleText();
  const { t } = context;
  return EDITS.map((edit) => {
    const ranges = listDraftRanges(draft, edit).reverse();
    if (ranges.length === 0) return null;
    return (
      <Card key={edit} title={t(`cycle.editor.${edit}`)}>
        {ranges.map((range) => (
          <View key={range.startDate} style={styles.row}>
            <Text>{describeDateRange(range, context)}</Text>
            <Text variant="secondary">
              {t('common.dayCount', { count: countDaysBetween(range.startDate, range.endDate) + 1 })}
            </Text>
          </View>
        ))}
      </Card>
    );
  });
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
