import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { describePeriod } from '../../../components/sources/describePeriod';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { Text } from '../../../components/Text';
import { supportsPhases } from '../../../domain/presets/formSetup';
import { getSourceStatus, hasEnded, isInPeriod } from '../../../domain/schedule/phases';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/tokens';
import { createStyleHook, useTheme } from '../../../theme/useTheme';
import type { ScheduleContext } from '../../../types/schedule';
import type { Source } from '../../../types/source';
import { describePhase } from '../../../utils/describeSchedule';

const SHOWN_PAST_ENTRY_COUNT = 3;
const DOT_SIZE = 14;

type Props = { source: Source; context: ScheduleContext };

export const PhaseTimeline = ({ source, context: { localNow, today } }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { colors } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  const isEditable = supportsPhases(source);
  const isActive = getSourceStatus(source, localNow) === 'active';
  const { tone } = getSourceAppearance(source);
  const entries = [
    ...source.phases.map((phase) => ({
      period: phase,
      title: describePhase(phase, source.type, t, formatter),
      tone,
      isCurrent: isActive && isInPeriod(phase, localNow),
    })),
    ...source.pauses.map((pause) => ({
      period: pause,
      title: t(`routine.timeline.pauses.${pause.kind}`),
      tone: 'change' as const,
      isCurrent: isInPeriod(pause, localNow),
    })),
  ].sort((first, second) => first.period.startsAt.localeCompare(second.period.startsAt));
  if (!isEditable && entries.length === 1) return null;

  const pastEntries = entries.filter(({ period }) => hasEnded(period, localNow));
  const hiddenEntries = showsAll ? [] : pastEntries.slice(0, -SHOWN_PAST_ENTRY_COUNT);
  const shownEntries = entries.filter((entry) => !hiddenEntries.includes(entry));
  const editAction = {
    label: t(source.phases.length === 1 ? 'routine.timeline.plan' : 'routine.timeline.edit'),
    onPress: () => navigation.navigate('SourceForm', { sourceId: source.id, section: 'phases' }),
  };

  return (
    <>
      <SectionHeader
        title={t(isEditable ? 'routine.timeline.phases' : 'routine.timeline.title')}
        action={isEditable ? editAction : undefined}
      />
      <Card>
        {hiddenEntries.length > 0 && (
          <Button
            label={t('routine.timeline.showEarlier', { count: hiddenEntries.length })}
            variant="plain"
            isCompact
            onPress={() => setShowsAll(true)}
          />
        )}
        <View>
          {shownEntries.map(({ period, title, tone: entryTone, isCurrent }, index) => {
            const isLast = index === shownEntries.length - 1;
            const isPlanned = period.startsAt > localNow;
            const dotColor = hasEnded(period, localNow) ? colors.controlOutline : colors[entryTone];
            return (
              <View key={period.id} accessible style={styles.row}>
                <View style={styles.rail}>
                  <View
                    style={[
                      styles.dot,
                      { borderColor: dotColor },
                      !isPlanned && { backgroundColor: dotColor },
                    ]}
                  />
                  {!isLast && <View style={styles.line} />}
                </View>
                <View style={[styles.text, !isLast && styles.textAboveNext]}>
                  <Text variant="cardTitle">{title}</Text>
                  <Text variant="secondary">{describePeriod(period, today, t, formatter)}</Text>
                </View>
                <View>{isCurrent && <Badge tone={entryTone} label={t('routine.timeline.now')} />}</View>
              </View>
            );
          })}
        </View>
      </Card>
    </>
  );
};

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 2 },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.divider },
  text: { flex: 1 },
  textAboveNext: { paddingBottom: SPACING.lg },
}));
