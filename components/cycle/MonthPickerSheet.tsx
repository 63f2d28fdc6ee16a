import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listMonthsOfYear } from '../../domain/calendar/monthGrid';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import type { LocalMonth } from '../../types/time';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

type Props = {
  month: LocalMonth;
  maximumMonth?: LocalMonth;
  onSelect: (month: LocalMonth) => void;
  onClose: () => void;
};

export const MonthPickerSheet = ({ month, maximumMonth, onSelect, onClose }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatMonth } = useFormatter();
  const [year, setYear] = useState(Number(month.slice(0, 4)));

  return (
    <Sheet title={t('calendar.chooseMonth')} onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton
          label={t('calendar.previousYear')}
          icon={ChevronLeft}
          isDisabled={year <= MIN_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="section" aria-live="polite">
          {year}
        </Text>
        <IconButton
          label={t('calendar.nextYear')}
          icon={ChevronRight}
          isDisabled={year >= (maximumMonth ? Number(maximumMonth.slice(0, 4)) : MAX_YEAR)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {listMonthsOfYear(year).map((choice) => (
          <Touchable
            key={choice}
            label={formatMonth(choice)}
            role="radio"
            aria-checked={choice === month}
            isDisabled={maximumMonth !== undefined && choice > maximumMonth}
            onPress={() => onSelect(choice)}
            style={[styles.month, choice === month && styles.selectedMonth]}
          >
            <Text variant="cardTitle" color={choice === month ? 'onAccent' : 'text'} align="center">
              {formatDate(`${choice}-01`, 'shortMonth')}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
};

const useStyles = createStyleHook((colors) => ({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.panel,
  },
  selectedMonth: { backgroundColor: colors.accent },
}));
