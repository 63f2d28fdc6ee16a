import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { ListCard } from '../../../components/ListCard';
import { parseDate } from '../../../domain/imports/dates';
import { useFormatter } from '../../../hooks/useFormatter';
import type { DateOrder } from '../../../types/imports';

type Props = { frame: StepFrame; example: string; onSelect: (dateOrder: DateOrder) => void };

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

export const DateOrderStep = ({ frame, example, onSelect }: Props) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <StepScreen
      frame={frame}
      title={t('imports.dateOrder.title', { example })}
      message={t('imports.dateOrder.message')}
    >
      {DATE_ORDERS.map((dateOrder) => {
        const date = parseDate(example, dateOrder);
        return (
          <ListCard
            key={dateOrder}
            icon={CalendarDays}
            tone="appointment"
            title={date ? formatDate(date) : example}
            subtitle={t(`imports.dateOrder.${dateOrder}`)}
            onPress={() => onSelect(dateOrder)}
          />
        );
      })}
    </StepScreen>
  );
};
