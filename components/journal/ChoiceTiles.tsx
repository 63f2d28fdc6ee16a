import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName, Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook, useIsLargeText, useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type TileChoice<Value> = { value: Value; label: string; renderGlyph: (color: ColorName) => ReactNode };

type Props<Value> = {
  label: string;
  choices: TileChoice<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  tone?: Tone;
};

/** A single choice as a row of pictures with captions. The row becomes a column when text is large. */
export const ChoiceTiles = <Value,>({ label, choices, value, onSelect, tone = 'accent' }: Props<Value>) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isLargeText && styles.row]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? tone : 'text';
        return (
          <Touchable
            key={choice.label}
            label={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            style={[
              styles.tile,
              isLargeText ? styles.wideTile : styles.narrowTile,
              isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
            ]}
          >
            {choice.renderGlyph(color)}
            <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.choiceOutline,
  },
  narrowTile: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
  wideTile: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
}));
