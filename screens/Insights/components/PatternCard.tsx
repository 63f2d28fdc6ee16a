import Activity from 'lucide-react-native/icons/activity';
import Frown from 'lucide-react-native/icons/frown';
import Smile from 'lucide-react-native/icons/smile';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';
import type { Pattern } from '../../../types/insights';
import { joinParts } from '../../../utils/joinParts';
import { getSourceName } from '../../../utils/sourceName';
import { describePattern, describePatternDay, getSubjectLabel } from '../describePattern';

const APPEARANCE = {
  bodySign: { icon: Activity, tone: 'change' },
  pain: { icon: Zap, tone: 'change' },
  lowMood: { icon: Frown, tone: 'appointment' },
  goodMood: { icon: Smile, tone: 'accent' },
} as const;

export const PatternCard = ({ pattern }: { pattern: Pattern }) => {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { subject, rhythm, window, days } = pattern;
  const appearance = APPEARANCE[subject.kind];
  const title = getSubjectLabel(subject, t);
  const firstIndex = window.anchor === 'start' ? window.offset : days.length - window.length;
  const loggedDays = days.flatMap(({ matchCount }, index) =>
    matchCount > 0 ? [describePatternDay(pattern, index, t)] : [],
  );

  return (
    <ListCard
      {...appearance}
      title={title}
      subtitle={joinParts([
        describePattern(pattern, t),
        rhythm.source ? getSourceName(rhythm.source, t) : '',
      ])}
    >
      <View style={styles.chart}>
        <ColumnChart
          description={[title, ...loggedDays].join('. ')}
          columns={days.map(({ matchCount, repetitionCount }, index) => ({
            fraction: matchCount / repetitionCount,
            isEmphasized: index >= firstIndex && index < firstIndex + window.length,
          }))}
          tone={appearance.tone}
          startLabel={t(`insights.patterns.${rhythm.kind}.startLabel`)}
          endLabel={t(`insights.patterns.${rhythm.kind}.endLabel`)}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        {selectedIndex !== null && (
          <Text variant="label">{describePatternDay(pattern, selectedIndex, t)}</Text>
        )}
      </View>
    </ListCard>
  );
};

const styles = StyleSheet.create({ chart: { gap: SPACING.sm, paddingHorizontal: SPACING.xs } });
