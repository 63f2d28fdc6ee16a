import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { GapQuestionPill } from '../../../components/cycle/GapQuestionPill';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { DEFAULT_CYCLE_LENGTH_DAYS } from '../../../constants/cycle';
import { describeEstimate } from '../../../domain/cycle/describeEstimate';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { updateProfile } from '../../../services/profile';
import { SPACING } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';
import type { CycleOverview } from '../../../types/cycle';

type Props = { overview: CycleOverview; countedCycleCount: number };

/** The estimate, what it rests on, and the switch that pauses it. */
export const EstimateCard = ({ overview, countedCycleCount }: Props) => {
  const context = useCycleText();
  const { t } = context;
  const styles = useStyles();
  const { runAction } = useServiceAction();
  const { estimate, currentCycle } = overview;

  return (
    <>
      <Card>
        {estimate && (
          <View style={styles.estimate}>
            <Text variant="section">{describeEstimate(estimate, context)}</Text>
            <Text variant="secondary">
              {t(`cycle.estimate.${estimate.basis}Basis`, {
                cycleCount: countedCycleCount,
                lengthDays: currentCycle?.estimatedLengthDays ?? DEFAULT_CYCLE_LENGTH_DAYS,
              })}
            </Text>
          </View>
        )}
        <SwitchRow
          label={t('cycle.estimate.pause')}
          hint={t('cycle.estimate.pauseHint')}
          value={overview.status === 'paused'}
          onChange={(estimatesPaused) =>
            runAction((services) => updateProfile(services, { estimatesPaused }))
          }
        />
      </Card>
      <GapQuestionPill gap={overview.suspectedGap} />
    </>
  );
};

const useStyles = createStyleHook((colors) => ({
  estimate: { gap: SPACING.xs, paddingBottom: SPACING.md, borderBottomWidth: 1, borderColor: colors.divider },
}));
