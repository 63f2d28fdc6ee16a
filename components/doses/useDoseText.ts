import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { DoseTextContext } from '../../utils/describeOccurrence';

export const useDoseText = (): DoseTextContext => ({
  t: useTranslation().t,
  formatter: useFormatter(),
  deviceTimeZone: useServices().clock.getTimeZone(),
  now: useNow(),
});
