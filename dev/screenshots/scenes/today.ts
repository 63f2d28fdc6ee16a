import type { Scene } from '../types';

export const TODAY_SCENES: Scene[] = [];
