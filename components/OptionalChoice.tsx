import { ChoiceChips, type Choice } from './ChoiceChips';
import type { Tone } from '../theme/colors';

type Props<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  tone?: Tone;
};

/** A single choice that a second tap unsets. */
export const OptionalChoice = <Value extends string | number>({ onChange, ...props }: Props<Value>) => (
  <ChoiceChips {...props} onChange={(value) => onChange(value === props.value ? null : value)} />
);
