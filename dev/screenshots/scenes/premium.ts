import type { Scene } from '../types';

export const PREMIUM_SCENES: Scene[] = [];
