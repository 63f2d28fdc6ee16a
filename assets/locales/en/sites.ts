export const sites = {
  names: {
    leftThigh: 'Left thigh',
    rightThigh: 'Right thigh',
    leftBelly: 'Left belly',
    rightBelly: 'Right belly',
    leftGlute: 'Left glute',
    rightGlute: 'Right glute',
    leftHip: 'Left hip',
    rightHip: 'Right hip',
    leftArm: 'Left upper arm',
    rightArm: 'Right upper arm',
    leftUpperBack: 'Left upper back',
    rightUpperBack: 'Right upper back',
    leftLowerBack: 'Left lower back',
    rightLowerBack: 'Right lower back',
  },
  next: 'Next: {{site}}',
} as const;
