import type { LifeStage, Profile } from '../types/profile';
import type { SqlExecutor } from '../types/sql';

type ProfileRow = {
  pronouns: string;
  bleeding_term: string;
  cycle_features: number;
  life_stage: LifeStage;
  estimates_paused: number;
  is_onboarded: number;
};

const DEFAULT_PROFILE: Profile = {
  pronouns: '',
  bleedingTerm: '',
  cycleFeatures: true,
  lifeStage: 'cycling',
  estimatesPaused: false,
  isOnboarded: false,
};

export const readProfile = async (sql: SqlExecutor): Promise<Profile> => {
  const [row] = await sql.getAll<ProfileRow>('SELECT * FROM profile');
  if (!row) return DEFAULT_PROFILE;
  return {
    pronouns: row.pronouns,
    bleedingTerm: row.bleeding_term,
    cycleFeatures: row.cycle_features === 1,
    lifeStage: row.life_stage,
    estimatesPaused: row.estimates_paused === 1,
    isOnboarded: row.is_onboarded === 1,
  };
};

export const writeProfile = async (sql: SqlExecutor, profile: Profile): Promise<void> => {
  await sql.run(
    `INSERT OR REPLACE INTO profile
       (id, pronouns, bleeding_term, cycle_features, life_stage, estimates_paused, is_onboarded)
     VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [
      profile.pronouns,
      profile.bleedingTerm,
      Number(profile.cycleFeatures),
      profile.lifeStage,
      Number(profile.estimatesPaused),
      Number(profile.isOnboarded),
    ],
  );
};
