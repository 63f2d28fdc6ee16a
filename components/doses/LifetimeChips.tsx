import { useTranslation } from 'react-i18next';
import { MONTHS_PER_YEAR } from '../../constants/time';
import type { LocalDate } from '../../types/time';
import { addLocalMonths } from '../../utils/localDate';
import { Chip, ChipGroup } from '../Chip';

const YEAR_COUNTS = [1, 3, 5, 8, 10];

type Props = { fromDate: LocalDate; value: LocalDate | null; onChange: (date: LocalDate) => void };

/** Shortcuts for the replacement date of an implant or IUD. */
export const LifetimeChips = ({ fromDate, value, onChange }: Props) => {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {YEAR_COUNTS.map((count) => {
        const date = addLocalMonths(fromDate, count * MONTHS_PER_YEAR);
        return (
          <Chip
            key={count}
            label={t('doses.device.yearCount', { count })}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        );
      })}
    </ChipGroup>
  );
};
