export const lock = {
  biometricPrompt: 'Unlock Rondel',
  usePin: 'Use PIN',
} as const;
