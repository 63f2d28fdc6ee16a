import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../../types/dependencies/core';

/** Confirms the typed value. Like a native picker, it cannot return a date outside its limits. */
export const FakeDateTimePicker = ({ value, minimumDate, maximumDate, onConfirm }: DateTimePickerProps) => (
  <TextInput
    aria-label="Picker value"
    defaultValue={value}
    onChangeText={(text) => {
      if (text < (minimumDate ?? text) || text > (maximumDate ?? text)) {
        throw new RangeError(
          `value=${text} is outside minimumDate=${minimumDate}, maximumDate=${maximumDate}`,
        );
      }
      onConfirm(text);
    }}
  />
);
