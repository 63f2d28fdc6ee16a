import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { BleedingLevel } from '../../types/cycle';
import type { LocalDate } from '../../types/time';
import { Text } from '../Text';

export type DayFill = 'none' | 'today' | 'bleeding' | 'spotting' | 'estimated' | 'window' | 'ovulation';

type FillAppearance = { background?: ColorName; dashedBorder?: ColorName; text: ColorName };

const APPEARANCES: Record<DayFill, FillAppearance> = {
  none: { text: 'text' },
  today: { background: 'text', text: 'background' },
  bleeding: { background: 'bleeding', text: 'background' },
  spotting: { background: 'bleedingTint', text: 'bleeding' },
  estimated: { background: 'bleedingTint', dashedBorder: 'bleeding', text: 'bleeding' },
  window: { background: 'fertileTint', dashedBorder: 'fertile', text: 'fertile' },
  ovulation: { background: 'fertile', text: 'background' },
};

export const DAY_CIRCLE_SIZE = 40;

export const getBleedingFill = (level: BleedingLevel): DayFill =>
  level === 'spotting' ? 'spotting' : 'bleeding';

/** Recorded is filled, estimated is dashed. */
export const DayDisc = ({ fill, size, children }: PropsWithChildren<{ fill: DayFill; size: number }>) => {
  const { colors } = useTheme();
  const { background, dashedBorder } = APPEARANCES[fill];
  return (
    <View
      style={[
        styles.center,
        { width: size, height: size, borderRadius: size / 2 },
        background && { backgroundColor: colors[background] },
        dashedBorder && { borderWidth: 1, borderStyle: 'dashed', borderColor: colors[dashedBorder] },
      ]}
    >
      {children}
    </View>
  );
};

type Props = { date: LocalDate; fill: DayFill; isToday: boolean; isSelected: boolean };

/** A day number on its fill. Today is a dark disc, or underlined when the day has a fill of its own. */
export const DayCircle = ({ date, fill, isToday, isSelected }: Props) => {
  const { colors } = useTheme();
  const shownFill = isToday && fill === 'none' ? 'today' : fill;
  return (
    <View style={[styles.center, styles.ring, isSelected && { borderColor: colors.text }]}>
      <DayDisc fill={shownFill} size={isSelected ? DAY_CIRCLE_SIZE - 8 : DAY_CIRCLE_SIZE - 6}>
        <Text
          variant={isToday || isSelected ? 'cardTitle' : 'body'}
          color={APPEARANCES[shownFill].text}
          maxScale={1.3}
          style={isToday && fill !== 'none' && styles.underlined}
        >
          {Number(date.slice(-2))}
        </Text>
      </DayDisc>
    </View>
  );
};

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: DAY_CIRCLE_SIZE,
    height: DAY_CIRCLE_SIZE,
    borderRadius: DAY_CIRCLE_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  underlined: { textDecorationLine: 'underline' },
});
