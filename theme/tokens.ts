export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { tile: 12, card: 16, panel: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

export const ICON_SIZE = { small: 16, medium: 20, large: 24 } as const;

export const FONT_FAMILY = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TYPOGRAPHY = {
  ringValue: { fontSize: 44, lineHeight: 50, fontFamily: FONT_FAMILY.bold, letterSpacing: -1 },
  screenTitle: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILY.bold, letterSpacing: -0.4 },
  stackTitle: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILY.semibold },
  section: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILY.bold },
  cardTitle: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILY.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILY.regular },
  secondary: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILY.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILY.semibold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILY.regular },
  captionStrong: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILY.semibold },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_TEXT_SCALE = 2;

export const TEXT_SCALE_BY_SIZE = { system: 1, large: 1.2, larger: 1.5, largest: MAX_TEXT_SCALE } as const;
