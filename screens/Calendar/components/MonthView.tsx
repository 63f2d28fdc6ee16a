import { MonthGrid } from '../../../components/cycle/MonthGrid';
import type { CalendarDay } from '../../../types/calendar';
import type { LocalDate, LocalMonth } from '../../../types/time';
import { getMonthPart } from '../../../utils/localDate';
import { DayCell } from './DayCell';
import { Legend } from './Legend';

const LAST_COLUMN_INDEX = 6;

type Props = {
  selectedDate: LocalDate;
  /** Empty while the month loads. */
  days: CalendarDay[];
  onSelectDate: (date: LocalDate) => void;
  onMonthChange: (month: LocalMonth) => void;
};

export const MonthView = ({ selectedDate, days, onSelectDate, onMonthChange }: Props) => (
  <>
    <MonthGrid
      month={getMonthPart(selectedDate)}
      onMonthChange={onMonthChange}
      renderDay={(date, columnIndex) => {
        const dayIndex = Number(date.slice(-2)) - 1;
        return (
          <DayCell
            date={date}
            day={days[dayIndex]}
            isSelected={date === selectedDate}
            joinsPrevious={columnIndex > 0 && days[dayIndex - 1]?.isBreak === true}
            joinsNext={columnIndex < LAST_COLUMN_INDEX && days[dayIndex + 1]?.isBreak === true}
            onPress={() => onSelectDate(date)}
          />
        );
      }}
    />
    <Legend days={days} />
  </>
);
