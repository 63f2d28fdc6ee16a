import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook, useIsLargeText } from '../../../theme/useTheme';
import type { LabReportInput } from '../../../types/care';
import { joinParts } from '../../../utils/joinParts';

type Props = { index: number; onPress: () => void };

/** A result that is not being edited. It must be inside the review's FormProvider. */
export const ReviewRow = ({ index, onPress }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { test, value, unit, range } = useWatch<LabReportInput, `rows.${number}`>({ name: `rows.${index}` });
  const title = test || t('care.labs.row', { number: index + 1 });
  const rangeText = range && t('care.labs.rangeValue', { range });
  const valueAlign = isLargeText ? 'left' : 'right';

  return (
    <Touchable
      label={joinParts([title, `${value} ${unit}`.trim(), rangeText])}
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.row]}
    >
      <View style={!isLargeText && styles.name}>
        <Text variant="cardTitle">{title}</Text>
        {rangeText ? <Text variant="secondary">{rangeText}</Text> : null}
      </View>
      <View style={!isLargeText && styles.value}>
        <Text variant="section" align={valueAlign}>
          {value}
        </Text>
        {unit ? (
          <Text variant="secondary" align={valueAlign}>
            {unit}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: {
    minHeight: 56,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  value: { maxWidth: '45%' },
}));
