import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { Premium } from '../../hooks/usePremium';
import { useServices } from '../../hooks/useServices';
import { toLocalDate } from '../../utils/timeZone';
import { Banner } from '../Banner';

const APPEARANCE = {
  active: { icon: CircleCheck, tone: 'accent' },
  cancelled: { icon: CalendarClock, tone: 'accent' },
  pending: { icon: Hourglass, tone: 'change' },
  lapsed: { icon: Info, tone: 'appointment' },
} as const;

export const PremiumStatusBanner = ({ premium: { state, paidUntil } }: { premium: Premium }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const now = useNow();
  const { formatDate } = useFormatter();
  if (state === 'free') return null;

  const hasDate = (state === 'active' || state === 'cancelled') && paidUntil !== null && paidUntil > now;
  const message = hasDate
    ? t(`premium.status.${state}.messageWithDate`, {
        date: formatDate(toLocalDate(paidUntil, clock.getTimeZone())),
      })
    : t(`premium.status.${state}.message`);
  return <Banner {...APPEARANCE[state]} title={t(`premium.status.${state}.title`)} message={message} />;
};
