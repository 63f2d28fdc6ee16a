import type { Instant } from './time';

export type SiteArea = 'Thigh' | 'Belly' | 'Glute' | 'Hip' | 'Arm' | 'UpperBack' | 'LowerBack';

/** Left and right are the user's own. */
export type SiteId = `${'left' | 'right'}${SiteArea}`;

export type SiteKind = 'injection' | 'patch';

export type BodyView = 'front' | 'back';

/** The time of the latest dose of any source at each site. A site that was never used has no entry. */
export type LastUseBySite = Partial<Record<SiteId, Instant>>;
