export const LIGHT_COLORS = {
  background: '#FAFBF8',
  panel: '#EDF2E9',
  card: '#FFFFFF',
  text: '#18201A',
  secondaryText: '#525C53',
  divider: '#DAE1D5',
  choiceOutline: '#CDD6C7',
  controlOutline: '#7C877B',
  accent: '#39722A',
  onAccent: '#FFFFFF',
  accentTint: '#E1F0D7',
  track: '#D5E2CC',
  breakDay: '#7C877B',
  bleeding: '#B03A37',
  bleedingTint: '#F9E3E0',
  fertile: '#17707F',
  fertileTint: '#DBF0F3',
  therapy: '#654EB0',
  therapyTint: '#ECE7F9',
  appointment: '#2561AB',
  appointmentTint: '#E0ECFA',
  change: '#955200',
  changeTint: '#FCEBD2',
  inverse: '#232B24',
  onInverse: '#F1F5EE',
  inverseAccent: '#B2E28D',
  backdrop: '#0F1410',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0F1410',
  panel: '#181F19',
  card: '#242D25',
  text: '#E7ECE3',
  secondaryText: '#AAB4A9',
  divider: '#333D34',
  choiceOutline: '#4C594D',
  controlOutline: '#7F8A7E',
  accent: '#9CD374',
  onAccent: '#10220A',
  accentTint: '#283D20',
  track: '#384935',
  breakDay: '#8A948A',
  bleeding: '#F4948C',
  bleedingTint: '#452523',
  fertile: '#78CEDC',
  fertileTint: '#17383E',
  therapy: '#BEAEF5',
  therapyTint: '#332B52',
  appointment: '#93BFF5',
  appointmentTint: '#1D3350',
  change: '#F2B866',
  changeTint: '#43301A',
  inverse: '#E7ECE3',
  onInverse: '#18201A',
  inverseAccent: '#2F6321',
  backdrop: '#000000',
};

/** The app icon looks the same in both themes. */
export const BRAND_COLORS = { background: '#39722A', ring: '#B2E28D', dot: '#FFFFFF' };

/** A color that has a tint. Text in the color reaches a contrast of 4.5 on that tint. */
export type Tone = 'accent' | 'bleeding' | 'fertile' | 'therapy' | 'appointment' | 'change';
