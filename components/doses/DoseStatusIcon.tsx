import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useTheme';
import type { DoseOutcome } from '../../types/dose';
import { Icon } from '../Icon';

const ICON_BY_OUTCOME = { done: CircleCheckBig, skipped: CircleMinus, missed: CircleX };
const ENTERING_ANIMATION = ZoomIn.duration(220);

type Props = { outcome: DoseOutcome; replacesButton: boolean };

/** Where it replaces the Done button, it fills its area, so the second tap of a double tap hits nothing. */
export const DoseStatusIcon = ({ outcome, replacesButton }: Props) => {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.area, replacesButton && styles.buttonArea, isLargeText && styles.areaBelowText]}>
      <Animated.View entering={replacesButton ? ENTERING_ANIMATION : undefined}>
        <Icon
          icon={ICON_BY_OUTCOME[outcome]}
          color={outcome === 'done' ? 'accent' : 'secondaryText'}
          size={26}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: 11,
  },
  areaBelowText: { alignItems: 'flex-start', paddingHorizontal: 0 },
  buttonArea: { minWidth: 96 },
});
