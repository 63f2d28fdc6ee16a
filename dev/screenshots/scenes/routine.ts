import type { Scene } from '../types';

export const ROUTINE_SCENES: Scene[] = [];
