import type { SiteId, SiteKind } from '../types/site';

const INJECTION_SITE_IDS: readonly SiteId[] = [
  'leftThigh',
  'rightThigh',
  'leftBelly',
  'rightBelly',
  'leftGlute',
  'rightGlute',
  'leftHip',
  'rightHip',
  'leftArm',
  'rightArm',
];

/** The list order, which breaks ties in the rotation. */
export const SITE_IDS: readonly SiteId[] = [
  ...INJECTION_SITE_IDS,
  'leftUpperBack',
  'rightUpperBack',
  'leftLowerBack',
  'rightLowerBack',
];

export const SITE_IDS_BY_KIND: Record<SiteKind, readonly SiteId[]> = {
  injection: INJECTION_SITE_IDS,
  patch: SITE_IDS,
};

export const DEFAULT_INJECTION_SITE_IDS: SiteId[] = ['leftThigh', 'rightThigh', 'leftBelly', 'rightBelly'];

export const DEFAULT_PATCH_SITE_IDS: SiteId[] = ['leftBelly', 'rightBelly', 'leftGlute', 'rightGlute'];
