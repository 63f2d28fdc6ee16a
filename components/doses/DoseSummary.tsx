import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { Occurrence } from '../../types/dose';
import { formatInstant, getActionLabel } from '../../utils/describeOccurrence';
import { joinParts } from '../../utils/joinParts';
import { Badge } from '../Badge';
import { IconTile } from '../IconTile';
import { getSourceAppearance } from '../sources/sourceAppearance';
import { Text } from '../Text';
import { useDoseText } from './useDoseText';

export const DoseSummary = ({ occurrence }: { occurrence: Occurrence }) => {
  const textContext = useDoseText();
  const { t } = textContext;
  const { source, status, dose, dueAt } = occurrence;
  const details = joinParts([getActionLabel(occurrence, t), dose]);

  return (
    <View style={styles.row}>
      <IconTile {...getSourceAppearance(source)} />
      <View style={styles.text}>
        <Text variant="cardTitle">
          {t('doses.sheet.due', { dateTime: formatInstant(dueAt, textContext) })}
        </Text>
        {details !== '' && <Text variant="secondary">{details}</Text>}
      </View>
      {status !== 'due' && (
        <Badge label={t(`doses.statuses.${status}`)} tone={status === 'done' ? 'accent' : 'change'} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
