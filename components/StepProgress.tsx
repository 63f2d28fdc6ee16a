import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';

type Props = { stepNumber: number; stepCount: number };

export const StepProgress = ({ stepNumber, stepCount }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', { stepNumber, stepCount })}
      style={styles.row}
    >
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
