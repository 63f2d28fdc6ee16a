import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Chip, ChipGroup } from './Chip';
import { FieldError } from './FieldError';
import { Text } from './Text';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  tone?: Tone;
  error?: string;
};

/** A labelled single choice. */
export const ChoiceChips = <Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  tone,
  error,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.field}>
    <Text variant="cardTitle">{label}</Text>
    <ChipGroup>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          tone={tone}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipGroup>
    <FieldError message={error} />
  </View>
);

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
