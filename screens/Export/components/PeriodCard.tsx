import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { DateTimeField } from '../../../components/DateTimeField';
import { FieldError } from '../../../components/FieldError';
import { FieldRow } from '../../../components/FieldRow';
import { getRecentMonthsRange, isRangeOrdered } from '../../../domain/export/options';
import { useToday } from '../../../hooks/useClock';
import type { DateRange, LocalDate } from '../../../types/time';

const MONTH_COUNTS = [1, 3, 6, 12];

type Props = { range: DateRange; firstRecordDate: LocalDate | null; onChange: (range: DateRange) => void };

export const PeriodCard = ({ range: { startDate, endDate }, firstRecordDate, onChange }: Props) => {
  const { t } = useTranslation();
  const today = useToday();
  const shortcuts: { label: string; range: DateRange }[] = MONTH_COUNTS.map((count) => ({
    label: t('care.export.lastMonths', { count }),
    range: getRecentMonthsRange(today, count),
  }));
  if (firstRecordDate && firstRecordDate <= today) {
    shortcuts.push({
      label: t('care.export.everything'),
      range: { startDate: firstRecordDate, endDate: today },
    });
  }

  return (
    <Card title={t('care.export.dates')}>
      <ChipGroup>
        {shortcuts.map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isSelected={range.startDate === startDate && range.endDate === endDate}
            onPress={() => onChange(range)}
          />
        ))}
      </ChipGroup>
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t('care.export.from')}
          value={startDate}
          onChange={(date) => onChange({ startDate: date, endDate })}
        />
        <DateTimeField
          mode="date"
          label={t('care.export.to')}
          value={endDate}
          onChange={(date) => onChange({ startDate, endDate: date })}
        />
      </FieldRow>
      <FieldError message={isRangeOrdered({ startDate, endDate }) ? undefined : t('care.errors.dateOrder')} />
    </Card>
  );
};
