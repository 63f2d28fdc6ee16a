import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';

type Props = { stepNumber: number; stepCount: number };

export const StepProgress = ({ stepNumber, stepCount }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('common.stepProgress', { stepNumber, stepCount });
  // A step replaces the content without a navigation, which a screen reader would otherwise not mention.
  useAnnouncement(label);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reached]} />
      ))}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accent },
}));
