import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClockIcon from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import { getLocalNow, getLocalToday } from '../services/getLocalNow';
import { SPACING } from '../theme/tokens';
import type { LocalDate } from '../types/time';
import { getEarlierDate, getLaterDate, getTimePart } from '../utils/localDate';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';

type Props = {
  /** `value` is a LocalDate in date mode and a LocalTime in time mode. */
  mode: 'date' | 'time';
  label: string;
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

export const DateTimeField = ({
  mode,
  label,
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  hint,
  error,
  style,
}: Props) => {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { DateTimePicker, clock } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const [pickerValue, setPickerValue] = useState<string | null>(null);

  const isDate = mode === 'date';
  const formatValue = isDate ? formatDate : formatTime;
  const text = value ? formatValue(value) : t(isDate ? 'common.chooseDate' : 'common.chooseTime');

  const getDefaultValue = () => {
    if (!isDate) return getTimePart(getLocalNow(clock));
    const today = getLocalToday(clock);
    return getLaterDate(getEarlierDate(today, maximumDate ?? today), minimumDate ?? '');
  };

  const openPicker = () => {
    Keyboard.dismiss();
    setPickerValue(value || getDefaultValue());
  };

  return (
    <View style={[fieldStyles.field, style]}>
      <Text variant="label">{label}</Text>
      <View style={[fieldStyles.box, !!error && fieldStyles.invalidBox]}>
        <Touchable label={`${label}, ${text}`} onPress={openPicker} style={[fieldStyles.content, styles.row]}>
          <Icon icon={isDate ? CalendarIcon : ClockIcon} color="accent" size="medium" />
          <Text color={value ? 'text' : 'secondaryText'}>{text}</Text>
        </Touchable>
        {onClear && value ? (
          <IconButton
            label={t('common.clearField', { label })}
            icon={X}
            color="secondaryText"
            onPress={onClear}
          />
        ) : null}
      </View>
      {hint !== undefined && !error && <Text variant="secondary">{hint}</Text>}
      <FieldError message={error} />
      {pickerValue !== null && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={pickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setPickerValue(null)}
          onConfirm={(pickedValue) => {
            setPickerValue(null);
            onChange(pickedValue);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } });
