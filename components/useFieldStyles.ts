import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';

/** The frame that text, date and time fields share. */
export const useFieldStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.bleeding },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.bleeding}` },
  content: { flex: 1, minWidth: 0, padding: SPACING.md },
  leadingIcon: { paddingLeft: SPACING.md },
}));
