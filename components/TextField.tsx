import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTextScale, useTheme } from '../theme/useTheme';
import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { Text, useScaledFont } from './Text';
import { useFieldStyles } from './useFieldStyles';

const MULTILINE_HEIGHT = 112;

type Props = Omit<TextInputProps, 'value' | 'onChangeText' | 'style' | 'onBlur' | 'onFocus'> & {
  label: string;
  /** Defaults to `label`. Set it where a form repeats a label. */
  accessibilityLabel?: string;
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export const TextField = ({
  label,
  accessibilityLabel = label,
  isLabelHidden = false,
  value,
  onChangeText,
  onBlur,
  hint,
  error,
  icon,
  trailing,
  style,
  ...inputProps
}: Props) => {
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const { fontStyle, maxFontSizeMultiplier } = useScaledFont('body');
  const textScale = useTextScale();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;

  // Inside a sheet, `value` arrives through a portal one render late, which would move the cursor.
  const [draft, setDraft] = useState({ text: value, lastValue: value });
  if (draft.lastValue !== value) setDraft({ text: value, lastValue: value });

  return (
    <View style={[fieldStyles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          !!error && fieldStyles.invalidBox,
          isFocused && !!error && fieldStyles.focusedInvalidBox,
        ]}
      >
        {icon && (
          <View style={fieldStyles.leadingIcon}>
            <Icon icon={icon} color="secondaryText" size="medium" />
          </View>
        )}
        <Input
          aria-label={accessibilityLabel}
          value={draft.text}
          onChangeText={(text) => {
            setDraft({ text, lastValue: value });
            onChangeText(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[
            fontStyle,
            fieldStyles.content,
            styles.input,
            inputProps.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * textScale }],
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {hint !== undefined && !error && <Text variant="secondary">{hint}</Text>}
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The surrounding box shows the focus.
  input: { outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { textAlignVertical: 'top' },
});
