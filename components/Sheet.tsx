import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../hooks/useBackHandler';
import { useDiscardConfirmation } from '../hooks/useDiscardGuard';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { useSheetStack } from '../hooks/useSheetStack';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { KEYBOARD_DISMISS_MODE } from './keyboardDismissMode';
import { Text } from './Text';

export const SHEET_HOST_NAME = 'sheets';

type Props = PropsWithChildren<{
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Asks before closing. */
  isDirty?: boolean;
  /** False when the content has drag gestures of its own. */
  isDraggable?: boolean;
  /** Shown between the title and the close button. */
  trailing?: ReactNode;
}>;

const SheetLayer = ({ title, onClose, isDirty = false, isDraggable = true, trailing, children }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();

  const { isTopmost, titleRef } = useSheetStack();
  const { scrollRef, contentRef } = useScrollToFocusedInput(isTopmost);

  const requestClose = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  useBackHandler(isTopmost, requestClose);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={requestClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.backdrop} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + SPACING.sm}
        enablePanDownToClose={!isDirty}
        enableContentPanningGesture={isDraggable}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        backgroundComponent={null}
        handleComponent={null}
        style={styles.sheet}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <View>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View
                  ref={titleRef}
                  accessible
                  role="heading"
                  aria-label={title}
                  tabIndex={-1}
                  style={styles.title}
                >
                  <Text variant="stackTitle" maxScale={1.5}>
                    {title}
                  </Text>
                </View>
                {trailing}
                <IconButton label={t('common.close')} icon={X} color="secondaryText" onPress={requestClose} />
              </View>
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

/** A bottom sheet that is open while it is mounted and its screen is focused. */
export const Sheet = (props: Props) => {
  // The host renders all portals as one array, which needs stable keys.
  const portalKey = useId();
  // The screen's keyboard would cover the sheet. This runs before the content mounts and focuses its own field.
  useEffect(() => Keyboard.dismiss(), []);
  if (!useIsScreenFocused()) return null;
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <SheetLayer key={portalKey} {...props} />
    </Portal>
  );
};

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, opacity: 0.5, backgroundColor: colors.backdrop },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.choiceOutline,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md, marginBottom: -SPACING.xs },
  title: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
}));
