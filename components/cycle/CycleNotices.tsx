import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Sprout from 'lucide-react-native/icons/sprout';
import { describeDateRange, describeEstimate } from '../../domain/cycle/describeEstimate';
import { useProfile } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadCycleOverview } from '../../services/cycle/readCycleOverview';
import { NoticePill } from '../NoticePill';
import { Text } from '../Text';
import { GapQuestionPill } from './GapQuestionPill';
import { useCycleText } from './useCycleText';

const MENOPAUSE_HINT_KEYS = ['bedroom', 'layers', 'water', 'triggers', 'breathing', 'questions'] as const;

const MenopauseHint = () => {
  const { t, today } = useCycleText();
  const hintKey = MENOPAUSE_HINT_KEYS[Number(today.slice(-2)) % MENOPAUSE_HINT_KEYS.length] ?? 'bedroom';
  return <NoticePill icon={Moon} tone="fertile" label={t(`cycle.menopause.hints.${hintKey}`)} />;
};

const Caption = ({ text }: { text: string }) => (
  <Text variant="caption" align="center">
    {text}
  </Text>
);

/** The lines under the ring: the estimates and the open question, or a menopause hint. */
export const CycleNotices = () => {
  const context = useCycleText();
  const { t, term, today } = context;
  const navigation = useNavigation();
  const { lifeStage } = useProfile();
  const { data: overview } = useServiceQuery(loadCycleOverview);

  if (lifeStage === 'menopause') return <MenopauseHint />;
  if (!overview) return null;

  const { status, estimate, fertileWindow } = overview;
  const openHistory = () => navigation.navigate('CycleHistory');

  return (
    <>
      {status === 'needsStart' && lifeStage !== 'none' && (
        <NoticePill
          icon={Droplet}
          tone="bleeding"
          label={t('cycle.estimate.needsStart', { term })}
          onPress={() => navigation.navigate('BleedingEditor')}
        />
      )}
      {status === 'paused' && (
        <NoticePill icon={Pause} tone="accent" label={t('cycle.estimate.paused')} onPress={openHistory} />
      )}
      {estimate && (
        <NoticePill
          icon={Droplet}
          tone="bleeding"
          label={describeEstimate(estimate, context)}
          onPress={openHistory}
        />
      )}
      {estimate?.basis === 'default' && <Caption text={t('cycle.estimate.defaultBasis')} />}
      <GapQuestionPill gap={overview.suspectedGap} />
      {fertileWindow && (
        <>
          <NoticePill
            icon={Sprout}
            tone="fertile"
            label={
              fertileWindow.endDate < today
                ? t('cycle.chart.title')
                : t('cycle.fertile.window', { range: describeDateRange(fertileWindow, context) })
            }
            onPress={() => navigation.navigate('FertilityChart')}
          />
          <Caption text={t('cycle.fertile.disclaimer')} />
        </>
      )}
    </>
  );
};
