import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import type { Choice } from '../../../components/ChoiceChips';
import { Text } from '../../../components/Text';

type Props<Value> = {
  title: string;
  hint: string;
  choices: Choice<Value>[];
  excludedValues: Value[];
  onChange: (excludedValues: Value[]) => void;
};

/** Checkboxes that are all on until the user leaves one out. */
export const InclusionCard = <Value extends string>({
  title,
  hint,
  choices,
  excludedValues,
  onChange,
}: Props<Value>) => (
  <Card title={title}>
    <ChipGroup>
      {choices.map(({ value, label }) => {
        const isIncluded = !excludedValues.includes(value);
        const toggle = () =>
          onChange(
            isIncluded ? [...excludedValues, value] : excludedValues.filter((other) => other !== value),
          );
        return <Chip key={value} role="checkbox" label={label} isSelected={isIncluded} onPress={toggle} />;
      })}
    </ChipGroup>
    <Text variant="secondary">{hint}</Text>
  </Card>
);
