import type { BiometricKind } from '../../../types/lock';

type BiometricOutcome = 'recognized' | 'cancelled' | 'error';

export const createFakeBiometrics = () => {
  let kind: BiometricKind | null = 'face';
  let outcome: BiometricOutcome = 'cancelled';
  let promptCount = 0;
  return {
    getKind: async () => kind,
    authenticate: async () => {
      promptCount++;
      if (outcome === 'error') throw new Error('Simulated failure of the biometric hardware');
      return kind !== null && outcome === 'recognized';
    },
    setKind: (nextKind: BiometricKind | null) => void (kind = nextKind),
    setOutcome: (nextOutcome: BiometricOutcome) => void (outcome = nextOutcome),
    getPromptCount: () => promptCount,
  };
};
