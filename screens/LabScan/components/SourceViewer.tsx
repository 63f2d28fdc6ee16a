import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { mergeBoxes } from '../../../domain/labScan/layout';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { LIGHT_COLORS } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';
import type { Box, RecognizedPage, ScannedRow } from '../../../types/scan';

type Props = {
  pages: RecognizedPage[];
  rows: ScannedRow[];
  pageIndex: number;
  /** The selected result's box on the page. */
  highlight: Box | undefined;
  onNextPage: () => void;
};

const HEIGHT = { normal: 168, besideKeyboard: 64 };
const MARGIN = SPACING.md;
const MIN_ZOOM_FACTOR = 2;
const MIN_ZOOMED_ROW_HEIGHT = 14;

/** The scanned page, fitted to its table and scrolled to the selected result. */
export const SourceViewer = ({ pages, rows, pageIndex, highlight, onNextPage }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth(320);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isZoomed, setIsZoomed] = useState(false);
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);

  const { imageUri, width: pageWidth = 1, height: pageHeight = 1 } = pages[pageIndex] ?? {};
  const rowBoxes = rows.filter((row) => row.pageIndex === pageIndex).map(({ box }) => box);
  const table = rowBoxes.length > 0 ? mergeBoxes(rowBoxes) : { x: 0, y: 0, width: pageWidth, height: 0 };
  const fittedScale = (width - 2 * MARGIN) / Math.max(table.width, pageWidth / 2);
  const legibleScale = MIN_ZOOMED_ROW_HEIGHT / Math.min(pageHeight, ...rowBoxes.map((box) => box.height));
  const scale = isZoomed ? Math.max(MIN_ZOOM_FACTOR * fittedScale, legibleScale) : fittedScale;
  const height = isKeyboardVisible ? HEIGHT.besideKeyboard : HEIGHT.normal;
  const scrollX = Math.max(0, table.x * scale - MARGIN);
  const scrollY = Math.max(
    0,
    highlight ? (highlight.y + highlight.height / 2) * scale - height / 2 : table.y * scale - height / 4,
  );

  // Android can scroll only as far as the content is laid out, so a change of size scrolls again.
  const scrollDown = () => verticalRef.current?.scrollTo({ y: scrollY, animated: false });
  const scrollAcross = () => horizontalRef.current?.scrollTo({ x: scrollX, animated: false });
  useEffect(scrollDown, [scrollY]);
  useEffect(scrollAcross, [scrollX]);

  const pagePosition = { pageNumber: pageIndex + 1, pageCount: pages.length };
  return (
    <View style={styles.container}>
      <View onLayout={onLayout} style={[styles.frame, { height }]}>
        <ScrollView ref={verticalRef} onContentSizeChange={scrollDown} keyboardShouldPersistTaps="always">
          <ScrollView
            ref={horizontalRef}
            horizontal
            onContentSizeChange={scrollAcross}
            keyboardShouldPersistTaps="always"
          >
            <View>
              <Image
                source={{ uri: imageUri }}
                accessible
                aria-label={t('scan.review.pageImage', pagePosition)}
                style={{ width: pageWidth * scale, height: pageHeight * scale }}
              />
              {highlight && (
                <View
                  style={[
                    styles.highlight,
                    {
                      left: highlight.x * scale - SPACING.xs,
                      top: highlight.y * scale - SPACING.xs,
                      width: highlight.width * scale + SPACING.sm,
                      height: highlight.height * scale + SPACING.sm,
                    },
                  ]}
                />
              )}
            </View>
          </ScrollView>
        </ScrollView>
      </View>
      {!isKeyboardVisible && (
        <View style={styles.toolbar}>
          <Text variant="secondary" maxScale={1.4}>
            {t('scan.review.page', pagePosition)}
          </Text>
          {pages.length > 1 && (
            <IconButton label={t('scan.review.nextPage')} icon={ChevronRight} onPress={onNextPage} />
          )}
          <View style={styles.spacer} />
          <IconButton
            label={t(isZoomed ? 'scan.review.zoomOut' : 'scan.review.zoomIn')}
            icon={isZoomed ? ZoomOut : ZoomIn}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  container: { paddingHorizontal: SPACING.lg },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  // The page is white in both themes.
  highlight: {
    position: 'absolute',
    borderRadius: SPACING.xs,
    borderWidth: 2,
    borderColor: LIGHT_COLORS.accent,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  spacer: { flex: 1 },
}));
