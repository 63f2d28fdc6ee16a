import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import type { Choice } from './ChoiceChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** For the page background or a card. On the panel its track is invisible. */
export const SegmentedControl = <Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            label={choice.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant={isSelected ? 'label' : 'secondary'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.panel,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile - 2,
    borderWidth: 1,
    borderColor: colors.panel,
  },
  selected: { borderColor: colors.choiceOutline, backgroundColor: colors.card },
}));
