export const WIDGET_PADDING = 12;
export const WIDGET_RADIUS = 24;
export const GAP = 6;
export const BUTTON_HEIGHT = 44;
export const TILE_RADIUS = 12;

const MIN_MEDIUM_CONTENT_WIDTH = 280;

export const isMediumWidth = (contentWidth: number): boolean => contentWidth >= MIN_MEDIUM_CONTENT_WIDTH;
