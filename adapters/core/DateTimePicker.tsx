import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/useTheme';
import type { DateTimePickerProps } from '../../types/dependencies/core';
import { createLocalTime, fromSystemDate, toSystemDate } from '../../utils/localDate';

/** A date without a daylight saving transition, on which every time exists. */
const TIME_REFERENCE_DATE = '2020-01-15';

const getNativeProps = ({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) => ({
  mode,
  value: mode === 'date' ? toSystemDate(value) : new Date(`${TIME_REFERENCE_DATE}T${value}:00`),
  minimumDate: minimumDate ? toSystemDate(minimumDate) : undefined,
  maximumDate: maximumDate ? toSystemDate(maximumDate) : undefined,
});

const toLocalValue = (mode: DateTimePickerProps['mode'], date: Date): string =>
  mode === 'date' ? fromSystemDate(date) : createLocalTime(date.getHours(), date.getMinutes());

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
