import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftMonth } from '../../domain/calendar/monthGrid';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { LocalMonth } from '../../types/time';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MonthPickerSheet } from './MonthPickerSheet';

type Props = {
  month: LocalMonth;
  maximumMonth?: LocalMonth;
  onMonthChange: (month: LocalMonth) => void;
  variant: 'screenTitle' | 'section';
};

/** The month's name, which opens the month picker, and the buttons to its neighbors. */
export const MonthHeader = ({ month, maximumMonth, onMonthChange, variant }: Props) => {
  const { t } = useTranslation();
  const title = useFormatter().formatMonth(month);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.header}>
      <Touchable
        label={t('calendar.chooseMonthLabel', { month: title })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <Text variant={variant} maxScale={1.2} aria-live="polite">
          {title}
        </Text>
        <Icon icon={ChevronDown} color="secondaryText" size="medium" />
      </Touchable>
      <IconButton
        label={t('calendar.previousMonth')}
        icon={ChevronLeft}
        onPress={() => onMonthChange(shiftMonth(month, -1))}
      />
      <IconButton
        label={t('calendar.nextMonth')}
        icon={ChevronRight}
        isDisabled={month === maximumMonth}
        onPress={() => onMonthChange(shiftMonth(month, 1))}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          maximumMonth={maximumMonth}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(selectedMonth) => {
            setIsPickerOpen(false);
            onMonthChange(selectedMonth);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
