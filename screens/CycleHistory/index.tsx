import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { useCycleText } from '../../components/cycle/useCycleText';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadCycleHistory } from '../../services/cycle/cycleHistory';
import type { LocalDate } from '../../types/time';
import { AddStartSheet } from './components/AddStartSheet';
import { CycleRow, getShownLengthDays } from './components/CycleRow';
import { CycleSheet } from './components/CycleSheet';
import { EstimateCard } from './components/EstimateCard';

const PAGE_CYCLE_COUNT = 12;
/** Bars share one scale, which a very long cycle does not stretch beyond this. */
const MAX_SCALE_DAYS = 60;

export const CycleHistoryScreen = ({ navigation }: ScreenProps<'CycleHistory'>) => {
  const { t, term, today } = useCycleText();
  const [limit, setLimit] = useState(PAGE_CYCLE_COUNT);
  const [openStartDate, setOpenStartDate] = useState<LocalDate | null>(null);
  const [isAddingStart, setIsAddingStart] = useState(false);
  const query = useServiceQuery(loadCycleHistory, limit);

  const cycles = query.data?.cycles ?? [];
  const scaleDays = Math.min(
    MAX_SCALE_DAYS,
    Math.max(...cycles.map((cycle) => getShownLengthDays(cycle, today))),
  );
  const openIndex = cycles.findIndex((cycle) => cycle.startDate === openStartDate);
  const openCycle = cycles[openIndex];

  return (
    <Screen
      header={<StackHeader title={t('cycle.history.title')} />}
      footer={
        <Button
          label={t('cycle.bleeding.log', { term })}
          icon={Plus}
          onPress={() => navigation.navigate('BleedingEditor')}
        />
      }
    >
      <QueryView query={query}>
        {({ overview, countedCycleCount, hasEarlierCycles }) => (
          <>
            {overview.status !== 'hidden' && (
              <EstimateCard overview={overview} countedCycleCount={countedCycleCount} />
            )}
            <SectionHeader
              title={t('cycle.history.cycles')}
              action={{ label: t('cycle.history.addStart'), onPress: () => setIsAddingStart(true) }}
            />
            {cycles.length === 0 && (
              <EmptyState
                icon={Droplet}
                tone="bleeding"
                title={t('cycle.history.emptyTitle')}
                message={t('cycle.history.emptyMessage')}
              />
            )}
            {cycles.map((cycle) => (
              <CycleRow
                key={cycle.startDate}
                cycle={cycle}
                scaleDays={scaleDays}
                onPress={() => setOpenStartDate(cycle.startDate)}
              />
            ))}
            {hasEarlierCycles && (
              <Button
                label={t('cycle.history.showEarlier')}
                variant="plain"
                onPress={() => setLimit(limit + PAGE_CYCLE_COUNT)}
              />
            )}
          </>
        )}
      </QueryView>
      {openCycle && (
        <CycleSheet
          cycle={openCycle}
          previousStartDate={cycles[openIndex + 1]?.startDate}
          onClose={() => setOpenStartDate(null)}
        />
      )}
      {isAddingStart && <AddStartSheet onClose={() => setIsAddingStart(false)} />}
    </Screen>
  );
};
