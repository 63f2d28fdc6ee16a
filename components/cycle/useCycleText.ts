import { useTranslation } from 'react-i18next';
import type { CycleTextContext } from '../../domain/cycle/describeEstimate';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useBleedingTerm } from '../../hooks/useProfile';

export const useCycleText = (): CycleTextContext => ({
  t: useTranslation().t,
  formatter: useFormatter(),
  today: useToday(),
  term: useBleedingTerm(),
});
