import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WidgetPreview } from '../../../components/widgets/WidgetPreview';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook, useTheme } from '../../../theme/useTheme';
import type { SnapshotStyle, WidgetView } from '../../../types/widget';
import { WIDGET_RADIUS } from '../../../widgets/layout/metrics';
import { getSpokenViewText } from '../../../widgets/layout/WidgetLayout';

type Props = { style: SnapshotStyle; preview: WidgetView; isSelected: boolean; onSelect: () => void };

const PREVIEW_WIDTH = 324;
const PREVIEW_HEIGHT = 140;

/** A radio card that shows today's widget in one style. */
export const StyleOption = ({ style, preview, isSelected, onSelect }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth(PREVIEW_WIDTH);
  const scale = Math.min(1, width / PREVIEW_WIDTH);
  const hint = t(`widgets.settings.styleHints.${style}`);
  const spokenPreview = t('widgets.settings.preview', { text: getSpokenViewText(preview) });

  return (
    <Touchable
      label={t(`widgets.settings.styles.${style}`)}
      accessibilityHint={`${hint} ${spokenPreview}`}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="cardTitle">{t(`widgets.settings.styles.${style}`)}</Text>
          <Text variant="secondary">{hint}</Text>
        </View>
        <Icon icon={isSelected ? CircleCheckBig : Circle} color={isSelected ? 'accent' : 'controlOutline'} />
      </View>
      <View onLayout={onLayout} style={[styles.stage, { height: PREVIEW_HEIGHT * scale }]}>
        <View style={[styles.widget, { transform: [{ scale }] }]}>
          <WidgetPreview view={preview} width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} colors={colors} />
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  header: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  stage: { alignItems: 'center', justifyContent: 'center' },
  widget: {
    width: PREVIEW_WIDTH,
    borderRadius: WIDGET_RADIUS,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.divider,
  },
}));
