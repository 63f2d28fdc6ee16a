import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayStore } from '../hooks/useOverlay';
import { useServiceAction } from '../hooks/useServiceAction';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MILLISECONDS = 5000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;

export const ToastHost = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { runAction } = useServiceAction();
  const toast = useOverlayStore((state) => state.toast);
  const hideToast = useOverlayStore((state) => state.hideToast);
  const hasOpenSheet = useOverlayStore((state) => state.sheetIds.length > 0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;

  const { message, isError, onUndo } = toast;
  const undoAction = () =>
    runAction(async () => {
      hideToast();
      await onUndo?.();
      AccessibilityInfo.announceForAccessibility(t('common.undone'));
    });
  // At the bottom, a sheet or the keyboard would cover an error, or the toast would cover the sheet's buttons.
  const position =
    hasOpenSheet || isError ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_OFFSET };

  return (
    <View style={[styles.toast, position, !onUndo && styles.passThrough]}>
      <Icon icon={isError ? CircleAlert : Check} color="onInverse" size="medium" />
      <Text color="onInverse" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable label={t('common.undo')} onPress={undoAction} style={styles.undo}>
          <Text variant="cardTitle" color="inverseAccent">
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverse,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
  undo: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
