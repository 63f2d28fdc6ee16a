import type { RingTone } from '../../types/ring';
import type { Source } from '../../types/source';

export const getRingTone = ({ purpose }: Source): RingTone => {
  if (purpose === 'contraception') return 'accent';
  return purpose === 'prevention' ? 'fertile' : 'therapy';
};
