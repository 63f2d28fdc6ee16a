import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import type { Tone } from '../../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { createStyleHook, useTheme } from '../../../theme/useTheme';
import type { BodyView, SiteId } from '../../../types/site';
import { BodyFigure, FIGURE_HEIGHT } from './BodyFigure';
import { getSitePosition } from './sitePositions';

const INITIAL_WIDTH = 358;
const MARKER_SIZE = 26;
const HALO_SIZE = 44;
const MAX_LABEL_WIDTH = 98;

export type SiteChoiceProps = {
  siteIds: SiteId[];
  selectedSiteId: SiteId | null;
  tone: Tone;
  getLastUseText: (siteId: SiteId) => string;
  onSelect: (siteId: SiteId) => void;
};

type MarkerProps = Omit<SiteChoiceProps, 'siteIds'> & { siteId: SiteId; halfWidth: number };

/** The label, the leader line and the marker are one touch target that spans half the map. */
const SiteMarker = ({ siteId, selectedSiteId, halfWidth, tone, getLastUseText, onSelect }: MarkerProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { x, y, edgeX, isLeft } = getSitePosition(siteId);
  const isSelected = siteId === selectedSiteId;
  const name = t(`sites.names.${siteId}`);
  const align = isLeft ? 'right' : 'left';
  const labelWidth = Math.min(halfWidth - edgeX, MAX_LABEL_WIDTH);
  const leaderLength = halfWidth - labelWidth - x - MARKER_SIZE / 2;

  return (
    <Touchable
      label={`${name}, ${getLastUseText(siteId)}`}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(siteId)}
      style={[styles.site, isLeft ? styles.leftSite : styles.rightSite, { top: y - TOUCH_TARGET_SIZE / 2 }]}
    >
      <View style={[styles.label, { width: labelWidth }]}>
        <Text variant="captionStrong" align={align} maxScale={1}>
          {name}
        </Text>
        <Text variant="caption" align={align} maxScale={1}>
          {getLastUseText(siteId)}
        </Text>
      </View>
      <Svg width={leaderLength} height={2}>
        <Line
          x1={2}
          x2={leaderLength - 2}
          y1={1}
          y2={1}
          stroke={colors.controlOutline}
          strokeDasharray={[2, 3]}
        />
      </Svg>
      <View style={styles.markerCenter}>
        {isSelected && <View style={[styles.halo, { backgroundColor: colors[tone] }]} />}
        <View
          style={[
            styles.marker,
            { borderColor: colors[tone] },
            isSelected && { backgroundColor: colors[tone] },
          ]}
        >
          {isSelected && <Icon icon={Check} color="onAccent" size="small" />}
        </View>
      </View>
    </Touchable>
  );
};

export const BodyMap = ({ view, siteIds, ...props }: SiteChoiceProps & { view: BodyView }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  const visibleSiteIds = siteIds.filter((siteId) => getSitePosition(siteId).view === view);

  return (
    <View role="radiogroup" aria-label={t(`sites.views.${view}`)} onLayout={onLayout} style={styles.map}>
      <View aria-hidden>
        <BodyFigure view={view} />
      </View>
      {visibleSiteIds.map((siteId) => (
        <SiteMarker key={siteId} siteId={siteId} halfWidth={width / 2} {...props} />
      ))}
      {siteIds.length > 0 && visibleSiteIds.length === 0 && (
        <View style={styles.notice}>
          <Text variant="secondary" align="center">
            {t('sites.noSitesInView')}
          </Text>
        </View>
      )}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  map: {
    height: FIGURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
    marginTop: SPACING.sm,
  },
  site: { position: 'absolute', width: '50%', height: TOUCH_TARGET_SIZE, alignItems: 'center' },
  leftSite: { left: 0, flexDirection: 'row' },
  rightSite: { right: 0, flexDirection: 'row-reverse' },
  label: { paddingHorizontal: 2 },
  markerCenter: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADIUS.pill,
    opacity: 0.22,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  notice: {
    position: 'absolute',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.panel,
  },
}));
