import Plus from 'lucide-react-native/icons/plus';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

type Props = { label: string; onPress: () => void };

export const FloatingButton = ({ label, onPress }: Props) => {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon icon={Plus} color="onAccent" size={26} />
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.backdrop}40`,
  },
}));
