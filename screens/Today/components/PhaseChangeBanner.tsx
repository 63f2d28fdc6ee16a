import Milestone from 'lucide-react-native/icons/milestone';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useFormatter } from '../../../hooks/useFormatter';
import type { PhaseChange } from '../../../types/dose';
import type { LocalDate } from '../../../types/time';
import { describePhase } from '../../../utils/describeSchedule';
import { getSourceName } from '../../../utils/sourceName';

type Props = { change: PhaseChange; today: LocalDate };

export const PhaseChangeBanner = ({ change: { source, phase, date }, today }: Props) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = getSourceName(source, t);
  return (
    <Banner
      icon={Milestone}
      tone="therapy"
      title={t(date === today ? 'today.phaseChange.today' : 'today.phaseChange.tomorrow', { name })}
      message={describePhase(phase, source.type, t, formatter)}
    />
  );
};
