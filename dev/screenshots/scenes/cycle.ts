import type { Scene } from '../types';

export const CYCLE_SCENES: Scene[] = [];
