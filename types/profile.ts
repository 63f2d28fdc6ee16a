export const LIFE_STAGES = ['cycling', 'tryingToConceive', 'menopause', 'none'] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

export type Profile = {
  pronouns: string;
  /** The user's word for bleeding. An empty string selects the language's default word. */
  bleedingTerm: string;
  cycleFeatures: boolean;
  lifeStage: LifeStage;
  estimatesPaused: boolean;
  isOnboarded: boolean;
};
