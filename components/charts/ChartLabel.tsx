import { Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY, TYPOGRAPHY } from '../../theme/tokens';
import { useTextScale, useTheme } from '../../theme/useTheme';

/** Labels grow less than other text, because a chart's values are also in its sentence and on touch. */
const MAX_LABEL_SCALE = 1.4;

export const useChartFontSize = (): number =>
  TYPOGRAPHY.caption.fontSize * Math.min(useTextScale(), MAX_LABEL_SCALE);

/** An upper estimate, since SVG text cannot be measured before it is drawn. */
export const estimateLabelWidth = (labels: string[], fontSize: number): number =>
  Math.max(0, ...labels.map((label) => label.length)) * fontSize * 0.62;

type Props = {
  text: string;
  x: number;
  centerY: number;
  anchor?: 'start' | 'middle' | 'end';
  isStrong?: boolean;
};

export const ChartLabel = ({ text, x, centerY, anchor = 'start', isStrong = false }: Props) => {
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  return (
    <SvgText
      x={x}
      y={centerY + 0.35 * fontSize}
      textAnchor={anchor}
      fontSize={fontSize}
      fontFamily={isStrong ? FONT_FAMILY.semibold : FONT_FAMILY.regular}
      fill={isStrong ? colors.text : colors.secondaryText}
    >
      {text}
    </SvgText>
  );
};
