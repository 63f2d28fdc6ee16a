import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is one switch, so it has one large touch target and one screen reader stop. */
export const SwitchRow = ({ label, hint, value, onChange, isDisabled }: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      role="switch"
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="cardTitle">{label}</Text>
        {hint !== undefined && <Text variant="secondary">{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={value ? styles.thumbOn : styles.thumb} />
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) => ({
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.controlOutline,
    backgroundColor: colors.panel,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlOutline,
  },
  thumbOn: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
}));
