import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { KEYBOARD_DISMISS_MODE } from './keyboardDismissMode';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

type Props = {
  /** Fixed at the top: a TabHeader or a StackHeader. */
  header?: ReactNode;
  /** On the page background above the panel. It scrolls with the content. */
  hero?: ReactNode;
  /** The content of the tinted panel, spaced 8 apart. */
  children?: ReactNode;
  /** Fixed at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** False when `children` is a virtualized list, which then pads itself with useListContentStyle. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollRef>;
};

/** The tab bar already keeps clear of the home indicator. */
const useBottomInset = (): number => {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
};

/** The `contentContainerStyle` of a list that fills the panel. */
export const useListContentStyle = (hasFloatingButton = false) => ({
  gap: SPACING.sm,
  padding: SPACING.lg,
  paddingBottom: useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.lg),
});

export const Screen = ({
  header,
  hero,
  children,
  footer,
  floatingButton,
  isScrollable = true,
  scrollRef,
}: Props) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = useListContentStyle(Boolean(floatingButton));
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  const heroView = hero ? <View style={styles.hero}>{hero}</View> : null;

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.scrollContent}
          style={styles.fill}
        >
          {heroView}
          <View style={[styles.panel, contentStyle, Boolean(footer) && styles.panelAboveFooter]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <>
          {heroView}
          <View style={[styles.panel, styles.listPanel]}>{children}</View>
        </>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              isOverflowing && styles.footerOverContent,
              { paddingBottom: bottomInset + SPACING.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      {floatingButton ? (
        <View style={[styles.floatingButton, { bottom: bottomInset + SPACING.lg }]}>{floatingButton}</View>
      ) : null}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  hero: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  panel: {
    flexGrow: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
  panelAboveFooter: { paddingBottom: SPACING.lg },
  listPanel: { flex: 1, overflow: 'hidden' },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.panel,
    backgroundColor: colors.panel,
  },
  footerOverContent: { borderTopColor: colors.divider },
  floatingButton: { position: 'absolute', right: SPACING.xl },
}));
