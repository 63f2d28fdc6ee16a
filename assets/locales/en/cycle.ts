export const cycle = {
  bleedingLevels: { spotting: 'Spotting', light: 'Light', medium: 'Medium', heavy: 'Heavy' },
} as const;
