import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useState } from 'react';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useTextScale, useTheme } from '../theme/useTheme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text, useScaledFont } from './Text';

type Props = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  error?: string;
};

/** An integer that is stepped or typed. A typed value outside the limits is reported, for the form to reject. */
export const Stepper = ({ label, value, minimum, maximum, onChange, error }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontStyle, maxFontSizeMultiplier } = useScaledFont('section');
  const textScale = useTextScale();
  const [isEmpty, setIsEmpty] = useState(false);

  const changeValue = (nextValue: number) => {
    setIsEmpty(false);
    onChange(Math.min(maximum, Math.max(minimum, nextValue)));
  };

  const changeText = (text: string) => {
    if (!/^\d*$/.test(text)) return;
    setIsEmpty(text === '');
    if (text !== '') onChange(Number(text));
  };

  const isOutOfRange = value < minimum || value > maximum;

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <View style={styles.controls}>
          <IconButton
            label={t('common.decrease', { label })}
            icon={Minus}
            color="accent"
            backgroundColor="accentTint"
            isDisabled={value <= minimum}
            onPress={() => changeValue(value - 1)}
          />
          <TextInput
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            maxLength={String(maximum).length}
            value={isEmpty ? '' : String(value)}
            onChangeText={changeText}
            onBlur={() => setIsEmpty(false)}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[fontStyle, styles.value, { width: 52 * textScale, color: colors.text }]}
          />
          <IconButton
            label={t('common.increase', { label })}
            icon={Plus}
            color="accent"
            backgroundColor="accentTint"
            isDisabled={value >= maximum}
            onPress={() => changeValue(value + 1)}
          />
        </View>
      </View>
      <FieldError
        message={error ?? (isOutOfRange ? t('common.outOfRange', { minimum, maximum }) : undefined)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minHeight: TOUCH_TARGET_SIZE, padding: 0, textAlign: 'center' },
});
