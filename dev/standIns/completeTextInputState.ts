import { TextInput } from 'react-native';

/** The bottom sheet's text input calls currentlyFocusedInput, which react-native-web has only under its former name. */
export const completeTextInputState = (): void => {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
};
