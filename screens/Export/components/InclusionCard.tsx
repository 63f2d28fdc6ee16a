import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import type { Choice } from '../../../components/ChoiceChips';
import { Text } from '../../../components/Text';

type Props<Value> = {
  title: string;
  hint: string;
  choices: Choice<Value>[];
  isIncluded: (value: Value) => boolean;
  onChange: (value: Value, isIncluded: boolean) => void;
};

export const InclusionCard = <Value extends string>({
  title,
  hint,
  choices,
  isIncluded,
  onChange,
}: Props<Value>) => (
  <Card title={title}>
    <ChipGroup>
      {choices.map(({ value, label }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          isSelected={isIncluded(value)}
          onPress={() => onChange(value, !isIncluded(value))}
        />
      ))}
    </ChipGroup>
    <Text variant="secondary">{hint}</Text>
  </Card>
);
