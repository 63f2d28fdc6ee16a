import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/tokens';
import type { SkipExample, SkipGroup } from '../../../types/imports';
import { joinParts } from '../../../utils/joinParts';
import { isLocalDate } from '../../../utils/localDate';

const NO_BREAK_SPACE = '\u00a0';

const SkippedRow = ({ reason, count, examples, hasMoreExamples }: SkipGroup) => {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();

  const describeExample = ({ value, lineNumber }: SkipExample) => {
    const text = isLocalDate(value) ? formatDate(value).replaceAll(' ', NO_BREAK_SPACE) : value || '–';
    return lineNumber === undefined ? text : t('imports.skipped.line', { lineNumber, value: text });
  };
  const examplesText = joinParts(examples.map(describeExample));

  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <Text variant="cardTitle">{t(`imports.skipped.reasons.${reason}`)}</Text>
        <Text variant="secondary">
          {hasMoreExamples ? t('imports.skipped.examples', { examples: examplesText }) : examplesText}
        </Text>
      </View>
      <Badge label={formatNumber(count)} tone="change" />
    </View>
  );
};

export const SkippedList = ({ groups }: { groups: SkipGroup[] }) => {
  const { t } = useTranslation();
  if (groups.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('imports.skipped.title')} />
      <Card style={styles.card}>
        {groups.map((group) => (
          <SkippedRow key={group.reason} {...group} />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
