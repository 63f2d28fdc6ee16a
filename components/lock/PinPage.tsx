import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PIN_LENGTH } from '../../constants/lock';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook, useIsLargeText } from '../../theme/useTheme';
import { AppIcon } from '../AppIcon';
import { Text } from '../Text';
import { PinKeypad, type ExtraKey } from './PinKeypad';

export type PinPageProps = {
  title: string;
  message?: string;
  isError?: boolean;
  /** Called with the last digit, which also clears the entry. */
  onComplete: (pin: string) => void;
  isDisabled?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  extraKey?: ExtraKey;
};

const MIN_REGULAR_HEIGHT = 660;

/** A full page for entering a PIN. It has a keypad of its own, so no keyboard app sees the digits. */
export const PinPage = (props: PinPageProps) => {
  const { title, message, isError, onComplete, isDisabled = false, header, footer, extraKey } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isShort, setIsShort] = useState(false);
  const isCompact = useIsLargeText() || isShort;
  // State would be out of date for two taps in one frame.
  const pinRef = useRef('');
  const [enteredCount, setEnteredCount] = useState(0);

  const updatePin = (pin: string) => {
    const isComplete = pin.length === PIN_LENGTH;
    pinRef.current = isComplete ? '' : pin;
    setEnteredCount(pinRef.current.length);
    if (isComplete) onComplete(pin);
  };

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {header}
      <ScrollView
        onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < MIN_REGULAR_HEIGHT)}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        {!isCompact && <AppIcon size={72} />}
        <Text variant="stackTitle" role="heading" align="center" maxScale={1.5}>
          {title}
        </Text>
        <View
          accessible
          role="img"
          aria-live="polite"
          aria-label={t('lock.digitProgress', { enteredCount, totalCount: PIN_LENGTH })}
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < enteredCount && styles.filledDot]} />
          ))}
        </View>
        <View style={styles.message}>
          <Text variant="secondary" align="center" color={isError ? 'bleeding' : 'secondaryText'}>
            {message}
          </Text>
        </View>
        <PinKeypad
          onDigit={(digit) => updatePin(pinRef.current + digit)}
          onDelete={() => updatePin(pinRef.current.slice(0, -1))}
          isDisabled={isDisabled}
          isCompact={isCompact}
          extraKey={extraKey}
        />
        {footer}
      </ScrollView>
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  compactContent: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  dots: { flexDirection: 'row', gap: SPACING.lg, paddingTop: SPACING.sm },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  // Two lines are reserved, so the keys stay where they are when a message appears.
  message: { minHeight: 38, justifyContent: 'center' },
}));
