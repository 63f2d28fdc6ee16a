import type { Colors } from '../../theme/colors';
import type { SnapshotDot } from '../../types/snapshot';
import { COLOR_NAME_BY_DOT } from '../dotColors';

const RING_RADIUS = 44;
const CURRENT_DOT_RADIUS = 6;
const MAX_DOT_RADIUS = 4;
const PAUSE_DOT_RADIUS = 1.8;

const ICON_PATHS = {
  check: '<path d="M20 6 9 17l-5-5"/>',
  close: '<path d="M18 6 6 18M6 6l12 12"/>',
  bolt: '<path d="M13 2 4 14h7l-1 8 10-12h-7z"/>',
  ring: '<path d="M12 3a9 9 0 1 0 9 9"/><circle cx="18.4" cy="5.6" r="1.6"/>',
};

const createSvg = (size: number, content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>`;

const createLineIcon = (content: string, color: string): string =>
  createSvg(
    24,
    `<g fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${content}</g>`,
  );

export const createIconSvg = (name: keyof typeof ICON_PATHS, color: string): string =>
  createLineIcon(ICON_PATHS[name], color);

/** The mouth curves from down at `level` 1 to up at `level` 5. */
export const createFaceSvg = (level: number, color: string): string => {
  const curvature = level - 3;
  const mouth = `M8 ${15 - curvature * 0.7}q4 ${curvature * 3} 8 0`;
  return createLineIcon(`<circle cx="12" cy="12" r="10"/><path d="M9 9.3h.01M15 9.3h.01${mouth}"/>`, color);
};

export const createRingSvg = (dots: SnapshotDot[], colors: Colors): string => {
  const regularRadius = Math.min(MAX_DOT_RADIUS, (RING_RADIUS * 2.3) / dots.length);
  const radiusByDot: Partial<Record<SnapshotDot, number>> = {
    current: CURRENT_DOT_RADIUS,
    pause: PAUSE_DOT_RADIUS,
    estimated: regularRadius - 0.6,
  };
  const circles = dots.map((dot, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / dots.length;
    const x = (50 + RING_RADIUS * Math.sin(angle)).toFixed(2);
    const y = (50 - RING_RADIUS * Math.cos(angle)).toFixed(2);
    const color = colors[COLOR_NAME_BY_DOT[dot]];
    const paint =
      dot === 'estimated' ? `fill="none" stroke="${color}" stroke-width="1.2"` : `fill="${color}"`;
    return `<circle cx="${x}" cy="${y}" r="${radiusByDot[dot] ?? regularRadius}" ${paint}/>`;
  });
  return createSvg(100, circles.join(''));
};
