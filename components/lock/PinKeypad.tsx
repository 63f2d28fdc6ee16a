import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FONT_FAMILY, RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';
import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type ExtraKey = { label: string; icon: IconComponent; onPress: () => void };

type Props = {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  isDisabled: boolean;
  /** Smaller keys, for a short screen. */
  isCompact: boolean;
  /** Shown left of the zero. `isDisabled` does not apply to it. */
  extraKey?: ExtraKey;
};

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export const PinKeypad = ({ onDigit, onDelete, isDisabled, isCompact, extraKey }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[keyStyle, isDark ? styles.darkDigitKey : styles.lightDigitKey]}
    >
      <Text variant="screenTitle" maxScale={1.3} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={isCompact ? styles.compactKeypad : styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? (
          <Touchable label={extraKey.label} onPress={extraKey.onPress} style={keyStyle}>
            <Icon icon={extraKey.icon} color="accent" size={30} />
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigit('0')}
        <Touchable label={t('lock.deleteDigit')} isDisabled={isDisabled} onPress={onDelete} style={keyStyle}>
          <Icon icon={Delete} size={28} />
        </Touchable>
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  keypad: { gap: SPACING.lg },
  compactKeypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xxl },
  key: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  compactKey: { width: 60, height: 60 },
  lightDigitKey: { backgroundColor: colors.panel },
  darkDigitKey: { backgroundColor: colors.card },
  digit: { fontFamily: FONT_FAMILY.regular },
}));
