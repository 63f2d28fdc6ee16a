import type { Scene } from '../types';

export const WIDGETS_SCENES: Scene[] = [];
