import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useBleedingTerm } from '../../hooks/useProfile';
import type { RingTextContext } from '../../utils/describeRing';

export const useRingText = (): RingTextContext => ({
  t: useTranslation().t,
  formatter: useFormatter(),
  bleedingTerm: useBleedingTerm(),
});
