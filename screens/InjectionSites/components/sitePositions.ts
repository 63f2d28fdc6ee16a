import type { BodyView, SiteArea, SiteId } from '../../../types/site';

/** `x` is the distance from the body's axis, and `edgeX` that of its outline at the same height. */
type AreaPosition = { view: BodyView; x: number; y: number; edgeX: number };

/** Two areas of one view are at least one touch target apart. */
const POSITION_BY_AREA: Record<SiteArea, AreaPosition> = {
  Arm: { view: 'front', x: 47, y: 104, edgeX: 62 },
  Belly: { view: 'front', x: 20, y: 158, edgeX: 71 },
  Hip: { view: 'front', x: 34, y: 206, edgeX: 85 },
  Thigh: { view: 'front', x: 24, y: 260, edgeX: 46 },
  UpperBack: { view: 'back', x: 26, y: 102, edgeX: 62 },
  LowerBack: { view: 'back', x: 20, y: 163, edgeX: 72 },
  Glute: { view: 'back', x: 23, y: 211, edgeX: 85 },
};

/** The user's left is on the left in both views, because the front is mirrored. */
export const getSitePosition = (siteId: SiteId): AreaPosition & { isLeft: boolean } => ({
  ...POSITION_BY_AREA[siteId.replace(/^(left|right)/, '') as SiteArea],
  isLeft: siteId.startsWith('left'),
});
