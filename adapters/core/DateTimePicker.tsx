import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/useTheme';
import type { DateTimePickerProps } from '../../types/dependencies/core';
import { clock } from './device';
import { fromPickerDate, toPickerDate } from './pickerDates';

const getNativeProps = ({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) => {
  const zone = clock.getTimeZone();
  return {
    mode,
    value: toPickerDate(mode, value, zone),
    minimumDate: minimumDate ? toPickerDate('date', minimumDate, zone) : undefined,
    maximumDate: maximumDate ? toPickerDate('date', maximumDate, zone) : undefined,
  };
};

const toLocalValue = (mode: DateTimePickerProps['mode'], date: Date): string =>
  fromPickerDate(mode, date, clock.getTimeZone());

/** The declarative Android component reopens its dialog on each render, so this uses the imperative API. */
const AndroidPicker = (props: DateTimePickerProps) => {
  const { mode } = props;
  const { uses24HourClock, firstWeekday } = useFormatter();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday,
      onValueChange: (_event, date) => props.onConfirm(toLocalValue(mode, date)),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
};

const IosPicker = (props: DateTimePickerProps) => {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const { languageTag, uses24HourClock } = useFormatter();
  const [value, setValue] = useState(props.value);

  return (
    <Sheet title={props.label} onClose={props.onCancel} isDraggable={false}>
      <NativePicker
        {...getNativeProps({ ...props, value })}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        locale={`${languageTag}-u-hc-${uses24HourClock ? 'h23' : 'h12'}`}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setValue(toLocalValue(props.mode, date))}
        style={styles.picker}
      />
      <Button label={t('common.ok')} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
};

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
